import { useMutation } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';

import type { PlatformSource } from '@/domain/library/library-record';

import { useServices } from '../use-services';

/** Starts the first sync too, whose outcome shows in the connection. */
export function useConnect(source: PlatformSource) {
  const { connect, maintainConnection } = useServices().connections[source];
  return useMutation({
    mutationFn: connect,
    onSuccess: (result) => {
      // Not `sync`: closing the browser returns to the foreground, which may have started one.
      if (result === 'connected') void attemptAsync(() => maintainConnection({ canSync: true }));
    },
  });
}

export function useSync(source: PlatformSource) {
  return useMutation({ mutationFn: useServices().connections[source].sync });
}

export function useDisconnect(source: PlatformSource) {
  return useMutation({ mutationFn: useServices().connections[source].disconnect });
}
