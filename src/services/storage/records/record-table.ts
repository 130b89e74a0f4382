import { attemptAsync, difference } from 'es-toolkit';

import { isExpired, type LibraryRecord } from '@/domain/library/library-record';

import type { TableDefinition } from './record-definition';
import { getFilePath } from './record-files';
import { createRecordIndex } from './record-index';
import type { StorageContext } from '../storage-context';

export type RecordTable<Entry extends LibraryRecord> = ReturnType<typeof createRecordTable<Entry>>;

/**
 * Records and the files that they point at. A file is written before its record and deleted after
 * it, so an interruption leaves at worst an orphan file. Callers hold the write lock to write.
 */
export function createRecordTable<Entry extends LibraryRecord>(
  { keyValueStore, fileStore, clock, generateId }: StorageContext,
  { keyPrefix, recordSchema, listFileIds, removeTrack }: TableDefinition<Entry>,
) {
  const index = createRecordIndex(keyValueStore, keyPrefix, recordSchema);

  const hasExpiredTrack = ({ track }: Entry) => track !== null && isExpired(track, clock.now());

  function applyExpiry(record: Entry | undefined): Entry | null {
    if (!record || isExpired(record, clock.now())) return null;
    return hasExpiredTrack(record) ? removeTrack(record) : record;
  }

  /** Runs `write`, then deletes the files that the records in `ids` no longer point at. */
  async function writeAndDeleteOldFiles(ids: readonly string[], write: () => Promise<void>) {
    const { recordsById } = await index.loadSnapshot();
    const previousRecords = ids.flatMap((id) => recordsById.get(id) ?? []);
    await write();
    for (const previous of previousRecords) {
      const current = recordsById.get(previous.id);
      for (const fileId of difference(listFileIds(previous), current ? listFileIds(current) : [])) {
        // The write has succeeded. A file that remains is an orphan, which the next purge deletes.
        await attemptAsync(() => fileStore.deleteFile(getFilePath(previous, fileId)));
      }
    }
  }

  function writeRecords(records: readonly Entry[]) {
    const ids = records.map(({ id }) => id);
    return writeAndDeleteOldFiles(ids, () => index.writeRecords(records));
  }

  function deleteRecords(ids: readonly string[]) {
    return writeAndDeleteOldFiles(ids, () => index.deleteRecords(ids));
  }

  /** Includes expired records. */
  async function listStoredRecords() {
    const { recordsById } = await index.loadSnapshot();
    return [...recordsById.values()];
  }

  async function deleteRecordsWhere(predicate: (record: LibraryRecord) => boolean) {
    const records = await listStoredRecords();
    await deleteRecords(records.filter(predicate).map(({ id }) => id));
  }

  return {
    subscribe: index.subscribe,
    writeRecords,
    deleteRecords,
    deleteRecordsWhere,
    listStoredRecords,

    listRecords: async () => {
      const records = await listStoredRecords();
      return records.flatMap((record) => applyExpiry(record) ?? []);
    },

    getRecord: async (id: string) => {
      const { recordsById } = await index.loadSnapshot();
      return applyExpiry(recordsById.get(id));
    },

    listUnreadableIds: async () => {
      const { unreadableIds } = await index.loadSnapshot();
      return [...unreadableIds];
    },

    listReferencedFileIds: async () => {
      const records = await listStoredRecords();
      return records.flatMap(listFileIds);
    },

    purgeExpired: async () => {
      await deleteRecordsWhere((record) => isExpired(record, clock.now()));
      const records = await listStoredRecords();
      await writeRecords(records.filter(hasExpiredTrack).map(removeTrack));
    },

    /** Returns the id of the new file. */
    writeFile: async (record: Entry, text: string) => {
      const fileId = generateId();
      await fileStore.writeFile(getFilePath(record, fileId), text);
      return fileId;
    },

    readFile: (record: Entry, fileId: string) => fileStore.readFile(getFilePath(record, fileId)),
  };
}
