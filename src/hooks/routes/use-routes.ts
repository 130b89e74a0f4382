import type { Route } from '@/domain/library/route';

import { useRouteIdsPendingDeletion } from './use-delete-route';
import { useRecordList } from '../query/use-record-list';
import { useServices } from '../use-services';

export const ROUTES_QUERY_KEY = ['routes'];

/** The routes, most recently used first. */
export function useRoutes() {
  const { storage } = useServices();
  const listRoutes = async (): Promise<Route[]> => {
    const routes = await storage.routes.listRecords();
    return routes.sort((first, second) => second.lastUsedAt - first.lastUsedAt);
  };
  return useRecordList(ROUTES_QUERY_KEY, listRoutes, useRouteIdsPendingDeletion());
}
