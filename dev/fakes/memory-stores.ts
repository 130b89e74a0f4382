import type { FileStore } from '@/services/storage/file-store';
import type { KeyValueStore } from '@/services/storage/key-value-store';

import { createKeyValueFileStore } from './key-value-file-store';

/** `entries` lets a test inspect or damage what is stored. */
function createMemoryKeyValueStore(): KeyValueStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    listKeys: () => Promise.resolve([...entries.keys()]),
    readValues: (keys) => Promise.resolve(keys.map((key) => entries.get(key) ?? null)),
    writeEntries: (newEntries) => {
      for (const [key, value] of newEntries) entries.set(key, value);
      return Promise.resolve();
    },
    deleteKeys: (keys) => {
      for (const key of keys) entries.delete(key);
      return Promise.resolve();
    },
  };
}

/** The keys of `entries` are "documents/NAME" and "cache/NAME". */
function createMemoryFileStore(): FileStore & { entries: Map<string, string> } {
  const backingStore = createMemoryKeyValueStore();
  return { ...createKeyValueFileStore(backingStore), entries: backingStore.entries };
}

export function createMemoryStores() {
  return { keyValueStore: createMemoryKeyValueStore(), fileStore: createMemoryFileStore() };
}
