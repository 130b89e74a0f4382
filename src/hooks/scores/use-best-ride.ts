import type { Route } from '@/domain/library/route';
import { selectBestRide } from '@/domain/schedule/best-start';
import { listWeekDays } from '@/domain/schedule/week-starts';

import { useScoredRoutes } from './use-scored-routes';
import { useSettings } from '../settings/use-settings';
import { useNow } from '../use-now';

/** The best start of the week among `routes`. While `isScoring`, it is the best so far. */
export function useBestRide(routes: Route[]) {
  const now = useNow();
  const { ridingHours } = useSettings();
  const scoredRoutes = useScoredRoutes(routes, (timeZone) =>
    listWeekDays(now, timeZone).flatMap((day) => day.starts),
  );
  return {
    bestRide: selectBestRide(scoredRoutes, { now, ridingHours }),
    isScoring: scoredRoutes.some(({ isPending }) => isPending),
    scoredRouteCount: scoredRoutes.filter(({ isPending }) => !isPending).length,
  };
}
