import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScoreBand } from '@/domain/verdict/score-band';
import { useSettings } from '@/hooks/settings/use-settings';
import { BAND_LABELS, FLAG_LABELS } from '@/utils/verdict/headline';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

const BANDS = Object.keys(BAND_LABELS) as ScoreBand[];
const MARKS: { icon: IconName; label: string }[] = [
  { icon: 'best', label: 'Best start' },
  { icon: 'dark', label: 'Lights needed' },
  { icon: 'gust', label: FLAG_LABELS.gust },
  { icon: 'freeze', label: FLAG_LABELS.freeze },
  { icon: 'thunder', label: FLAG_LABELS.thunder },
  { icon: 'rain', label: 'Very wet' },
  { icon: 'wind', label: 'Very windy' },
  { icon: 'sun', label: 'Very hot' },
];

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="small">{label}</Text>
    </View>
  );
}

export function HeatmapLegend() {
  const { colors } = useTheme();
  const { weekdays, weekends } = useSettings().ridingHours;
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {BANDS.map((band) => (
          <LegendItem key={band} label={BAND_LABELS[band]}>
            <View className="size-4 rounded" style={{ backgroundColor: colors[band] }} />
          </LegendItem>
        ))}
        {(weekdays ?? weekends) && (
          <LegendItem label="Outside your riding hours">
            <View className="size-4 rounded border border-muted" />
          </LegendItem>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {MARKS.map(({ icon, label }) => (
          <LegendItem key={icon} label={label}>
            <Icon name={icon} size={16} />
          </LegendItem>
        ))}
      </View>
    </Card>
  );
}
