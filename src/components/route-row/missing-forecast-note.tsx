import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';

import { RowNote } from './row-note';

export function MissingForecastNote({ refresh }: { refresh: ForecastRefresh }) {
  if (refresh.isRefreshing) return <RowNote text="Checking the weather…" />;
  return (
    <RowNote
      text="Forecast not yet available"
      actionLabel="Retry"
      onPress={() => void refresh.refresh()}
    />
  );
}
