import { useMutation, useQuery } from '@tanstack/react-query';

import { ROUTES_QUERY_KEY } from './use-routes';
import { useServices } from '../use-services';

/** Counts the stored routes and rides that fail validation, and deletes them on request. */
export function useUnreadableRecords() {
  const { storage } = useServices();
  const { data: count = 0, refetch } = useQuery({
    queryKey: [...ROUTES_QUERY_KEY, 'unreadable-count'],
    queryFn: storage.countUnreadableRecords,
  });
  const deletion = useMutation({
    mutationFn: storage.deleteUnreadableRecords,
    onSettled: () => refetch(),
  });
  return { count, deletion };
}
