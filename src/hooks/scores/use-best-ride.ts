import { memoize } from 'es-toolkit';

import type { Route } from '@/domain/library/route';
import { selectBestRide } from '@/domain/schedule/best-start';
import { listWeekDays } from '@/domain/schedule/week-starts';

import { useScoresByRoute } from './use-scores-by-route';
import { useSettings } from '../settings/use-settings';
import { useNow } from '../use-now';

/** The best start of the week among `routes`. While `isScoring`, it is the best so far. */
export function useBestRide(routes: Route[]) {
  const now = useNow();
  const { ridingHours } = useSettings();
  const listStarts = memoize((timeZone: string) =>
    listWeekDays(now, timeZone).flatMap((day) => day.starts),
  );
  const { summariesByRouteId, isScoring } = useScoresByRoute(routes, listStarts);
  const scoredRoutes = routes.flatMap((record) => {
    const { id, distanceM, timeZone } = record;
    const summaries = summariesByRouteId.get(id);
    return summaries && timeZone !== null ? { record, distanceM, timeZone, summaries } : [];
  });
  const bestRide = selectBestRide(scoredRoutes, { now, ridingHours });
  return { bestRide, isScoring, scoredRouteCount: scoredRoutes.length };
}
