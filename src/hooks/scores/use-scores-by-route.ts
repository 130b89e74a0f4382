import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { Route } from '@/domain/library/route';
import type { StartSummary } from '@/domain/verdict/verdict';

import { useScoresQuery } from './use-scores-query';

/**
 * Scores many routes one after another, behind the visible rows, and reports each as it finishes.
 * When an input changes, only the routes that it affects are scored again.
 */
export function useScoresByRoute(routes: Route[], listStarts: (timeZone: string) => number[]) {
  const [summariesByRouteId, setSummariesByRouteId] = useState(new Map<string, StartSummary[]>());
  const buildScoresQuery = useScoresQuery();
  const queries = routes.flatMap((route) =>
    route.forecast && route.timeZone !== null
      ? { routeId: route.id, options: buildScoresQuery(route, listStarts(route.timeZone), 'low') }
      : [],
  );
  const { isFetching } = useQuery({
    queryKey: ['scores-by-route', useId(), queries.map(({ options }) => options.queryKey)],
    // The default hash sorts every object in the key, on every render.
    queryKeyHashFn: JSON.stringify,
    queryFn: async ({ client, signal }) => {
      for (const { routeId, options } of queries) {
        // An unreadable route reports that in its own row and must not hide the others.
        const summaries = await client.query(options).catch(() => []);
        if (signal.aborted) break;
        setSummariesByRouteId((current) =>
          current.get(routeId) === summaries ? current : new Map(current).set(routeId, summaries),
        );
      }
      return null;
    },
    staleTime: 0,
    gcTime: 0,
  });
  return { summariesByRouteId, isScoring: isFetching };
}
