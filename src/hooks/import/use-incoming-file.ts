import { useSyncExternalStore } from 'react';

import { useServices } from '../use-services';

/** The file from another app that Import has not taken yet. */
export function useIncomingFile() {
  const { routeFileSource } = useServices();
  return useSyncExternalStore(routeFileSource.subscribe, routeFileSource.getIncomingFile);
}
