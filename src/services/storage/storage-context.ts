import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { Clock } from '../clock';

export interface Stores {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}

export interface StorageDependencies extends Stores {
  clock: Clock;
  /** Returns a new UUID. */
  generateId: () => string;
}

export interface StorageContext extends StorageDependencies {
  /** The write lock that all repositories share. It is not reentrant. */
  runExclusively: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}
