import {
  type Connection,
  connectionSchema,
  NO_CONNECTION,
  type SyncProgress,
} from '@/domain/connection/connection';

import type { PlatformDependencies } from './platform-context';
import { createChangeEmitter } from '../change-emitter';
import { createStoredValue } from '../storage/stored-value';

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

/** The stored connection of one platform, and the progress of its running sync. */
export function createConnectionStore({ source, keyValueStore }: PlatformDependencies) {
  const storedConnection = createStoredValue({
    keyValueStore,
    key: `connection:${source}`,
    schema: connectionSchema,
    defaultValue: NO_CONNECTION,
  });
  const progressEmitter = createChangeEmitter();
  let progress: SyncProgress | null = null;

  return {
    subscribe: storedConnection.subscribe,
    readConnection: storedConnection.readValue,
    deleteConnection: storedConnection.deleteValue,
    updateConnection: (changes: Partial<Connection>) =>
      storedConnection.updateValue((current) => ({ ...current, ...changes })),

    subscribeToProgress: progressEmitter.subscribe,
    getProgress: () => progress,
    setProgress: (nextProgress: SyncProgress | null) => {
      progress = nextProgress;
      progressEmitter.emitChange();
    },
  };
}
