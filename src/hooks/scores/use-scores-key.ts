import type { QueryClient } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';

import { useRouteInputsKey } from '../routes/use-route-inputs-key';

const getKeyPrefix = (routeId: string) => ['scores', routeId];

/**
 * Returns a function that gives the start of the key of a route's scores. A change by the rider
 * changes the key. A newer forecast does not, so the old scores stay until the new ones are ready.
 */
export function useScoresKey() {
  const getInputsKey = useRouteInputsKey();
  return (route: Route) => {
    const { forecastFileId, ...otherInputs } = getInputsKey(route);
    return [...getKeyPrefix(route.id), otherInputs, { hasForecast: forecastFileId !== undefined }];
  };
}

export async function invalidateScores(queryClient: QueryClient, routeId: string) {
  const filters = { queryKey: getKeyPrefix(routeId) };
  // Invalidation alone does not restart a first run, which may have read the old forecast.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
