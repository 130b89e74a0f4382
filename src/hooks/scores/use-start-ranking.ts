import type { Route } from '@/domain/library/route';
import { compareStarts } from '@/domain/schedule/best-start';
import { getInstant, getLocalTime } from '@/domain/schedule/local-time';
import type { StartSummary } from '@/domain/verdict/verdict';

import { useScoresByRoute } from './use-scores-by-route';
import { useRegion } from '../units/use-region';

interface RankedRoute {
  route: Route;
  summary: StartSummary | null;
}

function compareRankedRoutes(first: RankedRoute, second: RankedRoute): number {
  if (first.summary && second.summary)
    return (
      compareStarts(first.summary, second.summary) || second.route.distanceM - first.route.distanceM
    );
  return Number(first.summary === null) - Number(second.summary === null);
}

/**
 * Ranks `routes`, best first, for the day and clock time that `startAt` has on the phone.
 * Undefined without a start and until the routes are scored.
 */
export function useStartRanking(
  routes: Route[],
  startAt: number | null,
): RankedRoute[] | undefined {
  const { timeZone: phoneTimeZone } = useRegion();
  const listStarts = (timeZone: string | null) =>
    startAt === null || timeZone === null
      ? []
      : [getInstant(getLocalTime(startAt, phoneTimeZone), timeZone)];
  const { summariesByRouteId, isScoring } = useScoresByRoute(
    startAt === null ? [] : routes,
    listStarts,
  );
  if (startAt === null) return undefined;

  const rankedRoutes = routes.map((route) => {
    const [routeStartAt] = listStarts(route.timeZone);
    const summaries = summariesByRouteId.get(route.id) ?? [];
    return {
      route,
      summary: summaries.find((summary) => summary.startAt === routeStartAt) ?? null,
    };
  });
  if (isScoring && rankedRoutes.every(({ summary }) => summary === null)) return undefined;
  return rankedRoutes.sort(compareRankedRoutes);
}
