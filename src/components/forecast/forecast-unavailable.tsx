import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useIsOnline } from '@/hooks/network/use-is-online';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

function describeCause(isOnline: boolean, hasFailed: boolean) {
  if (!isOnline) return 'No saved forecast covers this ride. It loads when you’re back online.';
  if (hasFailed) return 'The forecast couldn’t be loaded. Try again in a moment.';
  return 'The forecast doesn’t cover this whole ride yet. Pick an earlier start, or check back later.';
}

export function ForecastUnavailable({ refresh }: { refresh: ForecastRefresh }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'clock' : 'offline'}
      title="Forecast not yet available"
      message={describeCause(isOnline, refresh.hasFailed)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label="Try again"
        isBusy={refresh.isRefreshing}
        onPress={() => void refresh.refresh()}
      />
    </EmptyState>
  );
}
