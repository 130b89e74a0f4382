import type { Route } from '@/domain/library/route';
import { compareStarts } from '@/domain/schedule/best-start';
import { getInstant, getLocalTime } from '@/domain/schedule/local-time';
import type { StartSummary } from '@/domain/verdict/verdict';

import { useScoredRoutes } from './use-scored-routes';
import { useRegion } from '../units/use-region';

interface RankedRoute {
  route: Route;
  /** Null when no forecast covers the ride. Undefined while the route is being scored. */
  summary: StartSummary | null | undefined;
}

function compareRankedRoutes(first: RankedRoute, second: RankedRoute): number {
  if (!first.summary || !second.summary) return Number(!first.summary) - Number(!second.summary);
  return (
    compareStarts(first.summary, second.summary) || second.route.distanceM - first.route.distanceM
  );
}

/**
 * Ranks `routes`, best first, for the day and clock time that `startAt` has on the phone.
 * Undefined without a start and until the first route is scored.
 */
export function useStartRanking(
  routes: Route[],
  startAt: number | null,
): RankedRoute[] | undefined {
  const { timeZone: phoneTimeZone } = useRegion();
  const scoredRoutes = useScoredRoutes(startAt === null ? [] : routes, (timeZone) =>
    startAt === null ? [] : [getInstant(getLocalTime(startAt, phoneTimeZone), timeZone)],
  );
  const isAllPending = scoredRoutes.length > 0 && scoredRoutes.every(({ isPending }) => isPending);
  if (startAt === null || isAllPending) return undefined;

  return routes
    .map((route) => {
      const scored = scoredRoutes.find(({ record }) => record === route);
      return { route, summary: scored?.isPending ? undefined : (scored?.summaries[0] ?? null) };
    })
    .sort(compareRankedRoutes);
}
