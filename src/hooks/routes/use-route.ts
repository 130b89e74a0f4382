import { useQuery } from '@tanstack/react-query';

import { isExpired } from '@/domain/library/library-record';

import { ROUTES_QUERY_KEY } from './use-routes';
import { useNow } from '../use-now';
import { useServices } from '../use-services';

/** The data is null when the route does not exist or has expired. */
export function useRoute(routeId: string) {
  const { storage } = useServices();
  const now = useNow();
  return useQuery({
    queryKey: [...ROUTES_QUERY_KEY, 'by-id', routeId],
    queryFn: () => storage.routes.getRecord(routeId),
    select: (route) => (route && !isExpired(route, now) ? route : null),
  });
}
