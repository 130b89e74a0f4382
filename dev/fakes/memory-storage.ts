import { randomUUID } from 'node:crypto';

import type { Clock } from '@/services/clock';
import { createStorage, type Storage } from '@/services/storage/storage';
import type { Stores } from '@/services/storage/storage-context';

import { createMemoryStores } from './memory-stores';

interface MemoryStorageOptions {
  clock: Clock;
  /** Pass the stores of an earlier storage to simulate a restart. */
  stores?: Stores;
}

export function createMemoryStorage({
  clock,
  stores = createMemoryStores(),
}: MemoryStorageOptions): Storage {
  return createStorage({ ...stores, clock, generateId: randomUUID });
}
