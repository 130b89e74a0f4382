import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, FilePath, FileStore } from '../file-store';

/** Other libraries write to the app's directories too, and their files must not look like orphans. */
const SUBDIRECTORY_NAME = 'library';

function getDirectory(directory: FileDirectory) {
  return new Directory(directory === 'cache' ? Paths.cache : Paths.document, SUBDIRECTORY_NAME);
}

const getFile = ({ directory, name }: FilePath) => new File(getDirectory(directory), name);

function deleteIfExists(entry: Directory | File) {
  if (entry.exists) entry.delete();
}

/** Most of expo-file-system is synchronous; this turns its exceptions into rejections. */
const runAsPromise = <Result>(operation: () => Result) => Promise.resolve().then(operation);

export const deviceFileStore: FileStore = {
  listFileNames: (directoryName) =>
    runAsPromise(() => {
      const directory = getDirectory(directoryName);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    }),

  readFile: async (path) => {
    const file = getFile(path);
    return file.exists ? await file.text() : null;
  },

  writeFile: (path, text) =>
    runAsPromise(() => {
      // The system can delete the cache subdirectory between two writes.
      getDirectory(path.directory).create({ idempotent: true, intermediates: true });
      getFile(path).write(text);
    }),

  deleteFile: (path) => runAsPromise(() => deleteIfExists(getFile(path))),

  deleteAllFiles: () =>
    runAsPromise(() => {
      deleteIfExists(getDirectory('documents'));
      deleteIfExists(getDirectory('cache'));
      // The system keeps entries of its own here, which the app may lack the permission to delete.
      for (const entry of Paths.cache.list()) attempt(() => entry.delete());
    }),
};
