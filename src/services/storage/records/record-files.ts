import { flatMapAsync } from 'es-toolkit';

import type { LibraryRecord } from '@/domain/library/library-record';

import { FILE_DIRECTORIES, type FilePath, type FileStore } from '../file-store';

/** The name starts with the record's id, which identifies the files of an unreadable record. */
export function getFilePath({ id, source }: LibraryRecord, fileId: string): FilePath {
  return { directory: source === 'file' ? 'documents' : 'cache', name: `${id}.${fileId}.json` };
}

interface FileOwner {
  listReferencedFileIds: () => Promise<string[]>;
  listUnreadableIds: () => Promise<string[]>;
}

/** Deletes the files that an interrupted write left. The caller holds the write lock. */
export async function deleteOrphanFiles(fileStore: FileStore, tables: readonly FileOwner[]) {
  const fileIds = new Set(await flatMapAsync(tables, (table) => table.listReferencedFileIds()));
  const unreadableIds = new Set(await flatMapAsync(tables, (table) => table.listUnreadableIds()));
  for (const directory of FILE_DIRECTORIES) {
    for (const name of await fileStore.listFileNames(directory)) {
      const [recordId = '', fileId = ''] = name.split('.');
      // The platform files of an unreadable record are not kept, because their expiry is unknown.
      const isRecoverable = directory === 'documents' && unreadableIds.has(recordId);
      if (!fileIds.has(fileId) && !isRecoverable) await fileStore.deleteFile({ directory, name });
    }
  }
}
