import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';
import type { StartSummary } from '@/domain/verdict/verdict';

import { useScoresQuery } from './use-scores-query';

/**
 * Scores many routes one after another, behind the visible rows. When an input changes, only the
 * routes that it affects are scored again, and the previous result stays until they are.
 */
export function useScoresByRoute(routes: Route[], listStarts: (timeZone: string) => number[]) {
  const buildScoresQuery = useScoresQuery();
  const queries = routes.flatMap((route) =>
    route.forecast && route.timeZone !== null
      ? { routeId: route.id, options: buildScoresQuery(route, listStarts(route.timeZone), 'low') }
      : [],
  );
  return useQuery({
    queryKey: ['scores-by-route', queries.map(({ options }) => options.queryKey)],
    queryFn: async ({ client, signal }) => {
      const summariesByRouteId = new Map<string, StartSummary[]>();
      for (const { routeId, options } of queries) {
        if (signal.aborted) break;
        // An unreadable route reports that in its own row and must not hide the others.
        summariesByRouteId.set(routeId, await client.fetchQuery(options).catch(() => []));
      }
      return summariesByRouteId;
    },
    placeholderData: keepPreviousData,
  });
}
