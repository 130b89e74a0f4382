import { useQueries } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';

import type { Route } from '@/domain/library/route';

import { useScoresQuery } from './use-scores-query';

/** Scores those of `routes` that have a forecast, one after another and behind the visible rows. */
export function useScoredRoutes(routes: Route[], listStarts: (timeZone: string) => number[]) {
  const buildScoresQuery = useScoresQuery('low');
  const getStarts = memoize(listStarts);
  const candidates = routes.flatMap((record) => {
    const { forecast, distanceM, timeZone } = record;
    return forecast && timeZone !== null ? { record, distanceM, timeZone } : [];
  });
  const queries = useQueries({
    queries: candidates.map(({ record, timeZone }) =>
      buildScoresQuery(record, getStarts(timeZone)),
    ),
  });
  return candidates.map((candidate, index) => ({
    ...candidate,
    // Also empty for an unreadable route, which its own row reports.
    summaries: queries[index]?.data ?? [],
    isPending: queries[index]?.isPending ?? true,
  }));
}
