import { difference } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';

import { getOldestFetchedAt } from '@/domain/library/forecast-refresh';
import { selectRecentRoutes } from '@/domain/library/recent-routes';
import type { Route } from '@/domain/library/route';
import { createRouteSearch } from '@/domain/library/search-routes';
import type { StartSummary } from '@/domain/verdict/verdict';
import { useForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useStartRanking } from '@/hooks/scores/use-start-ranking';
import { useUnits } from '@/hooks/units/use-units';
import { matchesRouteFilter } from '@/utils/route-filter/route-filter';

import type { RouteListCriteria } from './route-list-criteria';

export interface RouteListItem {
  route: Route;
  /** Absent for a route that is not ranked. */
  summary?: StartSummary | null;
}

export function useRouteListItems(routes: Route[], { query, filter, startAt }: RouteListCriteria) {
  const units = useUnits();
  const deferredQuery = useDeferredValue(query);
  const searchRoutes = useMemo(() => createRouteSearch(routes), [routes]);
  const matchingRoutes = useMemo(
    () => searchRoutes(deferredQuery).filter((route) => matchesRouteFilter(route, filter, units)),
    [searchRoutes, deferredQuery, filter, units],
  );
  const rankableRoutes = selectRecentRoutes(matchingRoutes);
  const refresh = useForecastRefresh(
    startAt === null ? selectRecentRoutes(routes) : rankableRoutes,
  );
  const ranking = useStartRanking(rankableRoutes, startAt);

  const unrankedRoutes = ranking ? difference(matchingRoutes, rankableRoutes) : matchingRoutes;
  const items: RouteListItem[] = [
    ...(ranking ?? []),
    ...unrankedRoutes.map((route) => ({ route })),
  ];
  return {
    items,
    rankedCount: ranking?.filter(({ summary }) => summary).length ?? null,
    refresh,
    fetchedAt: getOldestFetchedAt(rankableRoutes),
  };
}
