import { View } from 'react-native';

import type { SyncProgress } from '@/domain/connection/connection';
import { formatNumber } from '@/utils/units/format-number';

import { Text } from '../ui/text';

/** Each phase fills its own part of the bar, so the bar never moves back. */
const PHASES = {
  routes: { label: 'Finding routes', startPercent: 5, widthPercent: 20 },
  rides: { label: 'Finding rides', startPercent: 25, widthPercent: 25 },
  tracks: { label: 'Downloading routes', startPercent: 50, widthPercent: 50 },
};

export function SyncProgressBar({ progress }: { progress: SyncProgress }) {
  const { phase, completedCount, totalCount } = progress;
  const { label, startPercent, widthPercent } = PHASES[phase];
  const percent = startPercent + (totalCount ? (widthPercent * completedCount) / totalCount : 0);
  const total = totalCount === null ? 'so far' : `of ${formatNumber(totalCount)}`;
  const count = `${formatNumber(completedCount)} ${total}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={count}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong">{label}…</Text>
        <Text variant="small" color="muted">
          {count}
        </Text>
      </View>
      <View className="h-3 overflow-hidden rounded-full border-keyline border-outline bg-inset">
        <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
