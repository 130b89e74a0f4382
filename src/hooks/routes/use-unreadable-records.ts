import { useMutation, useQuery } from '@tanstack/react-query';

import { ROUTES_QUERY_KEY } from './use-routes';
import { useServices } from '../use-services';

/** Reports the stored routes, rides and settings that fail validation, and deletes them on request. */
export function useUnreadableRecords() {
  const { storage } = useServices();
  const { data = { count: 0, hasUnreadableSettings: false }, refetch } = useQuery({
    queryKey: [...ROUTES_QUERY_KEY, 'unreadable'],
    queryFn: async () => ({
      count: await storage.countUnreadableRecords(),
      hasUnreadableSettings: await storage.hasUnreadableSettings(),
    }),
  });
  const deletion = useMutation({
    mutationFn: storage.deleteUnreadableRecords,
    onSettled: () => refetch(),
  });
  return { ...data, deletion };
}
