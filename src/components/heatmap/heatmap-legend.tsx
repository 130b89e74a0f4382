import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScoreBand } from '@/domain/verdict/score-band';
import type { StartSummary } from '@/domain/verdict/verdict';
import { useSettings } from '@/hooks/settings/use-settings';
import { BAND_LABELS, getHeadline } from '@/utils/verdict/headline';

import { getWarningIcon } from '../score/warning-icon';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

const BANDS = Object.keys(BAND_LABELS) as ScoreBand[];

/** The label of each icon that a cell of `summaries` can carry. */
function getLabelsByIcon(summaries: StartSummary[]) {
  const labelsByIcon = new Map<IconName, string>([
    ['best', 'Best start'],
    ['dark', 'Lights needed'],
  ]);
  for (const summary of summaries) {
    const icon = getWarningIcon(summary);
    if (icon && !labelsByIcon.has(icon)) labelsByIcon.set(icon, getHeadline(summary));
  }
  return labelsByIcon;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text variant="small" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function HeatmapLegend({ summaries }: { summaries: StartSummary[] }) {
  const { colors } = useTheme();
  const { weekdays, weekends } = useSettings().ridingHours;
  const dimmedLabels = compact([
    (weekdays ?? weekends) && 'Outside your riding hours',
    summaries.some(({ isDepartureMissed }) => isDepartureMissed) && 'Too late for your stop',
  ]);
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {BANDS.map((band) => (
          <LegendItem key={band} label={BAND_LABELS[band]}>
            <View className="size-4 rounded" style={{ backgroundColor: colors[band] }} />
          </LegendItem>
        ))}
        {dimmedLabels.map((label) => (
          <LegendItem key={label} label={label}>
            <View className="size-4 rounded border border-muted" />
          </LegendItem>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {[...getLabelsByIcon(summaries)].map(([icon, label]) => (
          <LegendItem key={icon} label={label}>
            <Icon name={icon} size={16} />
          </LegendItem>
        ))}
      </View>
    </Card>
  );
}
