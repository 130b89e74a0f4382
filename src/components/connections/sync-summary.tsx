import { View } from 'react-native';

import type { PlatformSource } from '@/domain/library/library-record';
import { useRecordCounts } from '@/hooks/connections/use-record-counts';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/format-time';
import { formatNumber } from '@/utils/units/format-number';

import { Figure } from '../ui/figure';

interface SyncSummaryProps {
  source: PlatformSource;
  lastSyncAt: number | null;
}

export function SyncSummary({ source, lastSyncAt }: SyncSummaryProps) {
  const { routeCount, rideCount } = useRecordCounts(source);
  const now = useNow();
  return (
    <View className="flex-row flex-wrap gap-3 rounded-control bg-inset p-3">
      <Figure label="Routes" value={formatNumber(routeCount)} />
      {source === 'activity' && <Figure label="Rides" value={formatNumber(rideCount)} />}
      <Figure
        label="Last sync"
        value={lastSyncAt === null ? 'not yet' : formatAge(lastSyncAt, now)}
      />
    </View>
  );
}
