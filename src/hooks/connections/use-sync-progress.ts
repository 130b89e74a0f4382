import { useSyncExternalStore } from 'react';

import type { SyncProgress } from '@/domain/connection/connection';
import type { PlatformSource } from '@/domain/library/library-record';

import { useServices } from '../use-services';

/** Null while no sync is running. */
export function useSyncProgress(source: PlatformSource): SyncProgress | null {
  const { subscribeToProgress, getProgress } = useServices().connections[source];
  return useSyncExternalStore(subscribeToProgress, getProgress);
}
