import { queryOptions, useQueries } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { attemptAsync } from 'es-toolkit';

import { isForecastRefreshDue } from '@/domain/library/forecast-refresh';
import type { Route } from '@/domain/library/route';
import type { RefreshPriority } from '@/services/forecast/forecast-refresher';

import { useIsOnline } from '../network/use-is-online';
import { useNow } from '../use-now';
import { useServices } from '../use-services';

const RETRY_INTERVAL_MILLISECONDS = 5 * millisecondsInMinute;

export interface ForecastRefresh {
  isRefreshing: boolean;
  hasFailed: boolean;
  /** Fetches fresh forecasts too. Resolves when all are saved or one has failed; never rejects. */
  refresh: () => Promise<void>;
}

/** Keeps the stored forecasts of `routes` fresh. A new forecast shows as a change of its route. */
export function useForecastRefresh(
  routes: readonly Route[],
  priority: RefreshPriority = 'low',
): ForecastRefresh {
  const { forecastRefresher } = useServices();
  const isOnline = useIsOnline();
  const now = useNow();

  const getQueryOptions = (route: Route) =>
    queryOptions({
      // A success changes the key, so a failure lasts only as long as the forecast it left in place.
      queryKey: ['forecast-refresh', route.track?.fileId, route.forecast?.fileId, priority],
      queryFn: async ({ signal }) => {
        await forecastRefresher.refreshForecast(route, { priority, signal });
        return null;
      },
      enabled: isOnline && isForecastRefreshDue(route, now),
      staleTime: 0,
      gcTime: 0,
      retryOnMount: false,
      refetchInterval: RETRY_INTERVAL_MILLISECONDS,
    });
  const queries = useQueries({ queries: routes.filter(({ track }) => track).map(getQueryOptions) });

  return {
    isRefreshing: queries.some(({ isFetching }) => isFetching),
    hasFailed: queries.some(({ errorUpdateCount }) => errorUpdateCount > 0),
    refresh: async () => {
      const refetchOptions = { cancelRefetch: false, throwOnError: true };
      await attemptAsync(() => Promise.all(queries.map(({ refetch }) => refetch(refetchOptions))));
    },
  };
}
