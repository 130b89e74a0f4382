import type { FilePath, FileStore } from '@/services/storage/file-store';
import type { KeyValueStore } from '@/services/storage/key-value-store';

const getKey = ({ directory, name }: FilePath) => `${directory}/${name}`;

/** Keeps each file as one value of `store`, which it must not share. */
export function createKeyValueFileStore(store: KeyValueStore): FileStore {
  return {
    listFileNames: async (directory) => {
      const prefix = getKey({ directory, name: '' });
      const keys = await store.listKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    readFile: async (path) => {
      const [text = null] = await store.readValues([getKey(path)]);
      return text;
    },
    writeFile: (path, text) => store.writeEntries([[getKey(path), text]]),
    deleteFile: (path) => store.deleteKeys([getKey(path)]),
    deleteAllFiles: async () => store.deleteKeys(await store.listKeys()),
  };
}
