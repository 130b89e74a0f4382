import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';

import { ForecastUnavailable } from '../forecast/forecast-unavailable';
import { LoadingState } from '../ui/loading-state';

interface VerdictPlaceholderProps {
  isComputing: boolean;
  refresh: ForecastRefresh;
}

/** Shown while there is no verdict: it is either on its way or has no forecast. */
export function VerdictPlaceholder({ isComputing, refresh }: VerdictPlaceholderProps) {
  const isLoading = isComputing || (refresh.isRefreshing && !refresh.hasFailed);
  return isLoading ? (
    <LoadingState label="Reading the wind…" />
  ) : (
    <ForecastUnavailable refresh={refresh} />
  );
}
