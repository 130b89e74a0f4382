import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/storage/key-value-store';
import type { Stores } from '@/services/storage/storage-context';

import { createKeyValueFileStore } from '../fakes/key-value-file-store';

function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'entries');
  return {
    listKeys: () => keys<string>(store),
    readValues: async (valueKeys) => {
      const values = await getMany<string | undefined>([...valueKeys], store);
      return values.map((value) => value ?? null);
    },
    writeEntries: (entries) => setMany(entries, store),
    deleteKeys: (valueKeys) => delMany([...valueKeys], store),
  };
}

/** A browser has no file system, and AsyncStorage there is limited to the size of localStorage. */
export function createPreviewStores(): Stores {
  return {
    keyValueStore: createIndexedDbStore('ridevane-records'),
    fileStore: createKeyValueFileStore(createIndexedDbStore('ridevane-files')),
  };
}
