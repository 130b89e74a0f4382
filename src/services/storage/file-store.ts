export const FILE_DIRECTORIES = ['documents', 'cache'] as const;
/** `cache` is left out of phone backups, and the system may empty it at any time. */
export type FileDirectory = (typeof FILE_DIRECTORIES)[number];

export interface FilePath {
  directory: FileDirectory;
  name: string;
}

/** Text files that survive a restart. Each method rejects when the storage fails. */
export interface FileStore {
  listFileNames: (directory: FileDirectory) => Promise<string[]>;
  /** Null when the file does not exist. */
  readFile: (path: FilePath) => Promise<string | null>;
  writeFile: (path: FilePath, text: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: FilePath) => Promise<void>;
  /** Also empties the app's whole cache directory, which holds copies of picked files. */
  deleteAllFiles: () => Promise<void>;
}
