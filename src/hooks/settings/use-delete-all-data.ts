import { partialMatchKey, useMutation, useQueryClient } from '@tanstack/react-query';

import { disconnectPlatforms } from '@/services/platforms/disconnect-platforms';

import { SETTINGS_QUERY_KEY } from './use-settings';
import { ENTITLEMENT_QUERY_KEY } from '../entitlement/use-entitlement';
import { useServices } from '../use-services';

/** The access guard reads these, and would unmount the navigator without them. */
const RETAINED_QUERY_KEYS = [SETTINGS_QUERY_KEY, ENTITLEMENT_QUERY_KEY];

/** Returns the app to a fresh install. The subscription belongs to the store account and stays. */
export function useDeleteAllData({ onError }: { onError: () => void }) {
  const { clearMapCache, connections, routeFileSource, storage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      // First, so that no running sync writes after the deletion.
      await disconnectPlatforms(connections);
      routeFileSource.clearIncomingFile();
      // Both start, so a failure to clear the map tiles never keeps the rider's records.
      await Promise.all([clearMapCache(), storage.deleteAll()]);
    },
    onError,
    onSuccess: () => {
      queryClient.removeQueries({
        predicate: ({ queryKey }) =>
          !RETAINED_QUERY_KEYS.some((key) => partialMatchKey(queryKey, key)),
      });
    },
  });
}
