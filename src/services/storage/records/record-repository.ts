import { uniqBy } from 'es-toolkit';

import type {
  LibraryRecord,
  PlatformSource,
  PlatformSummary,
} from '@/domain/library/library-record';

import type { RecordDefinition } from './record-definition';
import type { RecordTable } from './record-table';
import { createTrackOperations } from './track-operations';
import type { StorageContext } from '../storage-context';

export function createImportedRecord(id: string, name: string): LibraryRecord {
  return {
    id,
    name,
    source: 'file',
    externalId: null,
    externalUpdatedAt: null,
    expiresAt: null,
    track: null,
  };
}

/** The operations that routes and rides share. The `write` functions need the write lock held. */
export function createRecordRepository<
  Entry extends LibraryRecord,
  Track,
  Summary extends PlatformSummary,
>(
  context: StorageContext,
  table: RecordTable<Entry>,
  definition: RecordDefinition<Entry, Track, Summary>,
) {
  const { generateId, runExclusively } = context;

  function applySummary(source: PlatformSource, summary: Summary, existing: Entry | undefined) {
    if (!existing) {
      return definition.createFromSummary({ ...summary, id: generateId(), source, track: null });
    }
    const isUnchanged = existing.externalUpdatedAt === summary.externalUpdatedAt;
    const record = isUnchanged ? existing : definition.removeTrack(existing);
    return definition.updateFromSummary(record, summary);
  }

  async function writeSummaries(source: PlatformSource, summaries: readonly Summary[]) {
    const allRecords = await table.listStoredRecords();
    const records = allRecords.filter((record) => record.source === source);
    const recordsByExternalId = new Map(records.map((record) => [record.externalId, record]));
    await table.writeRecords(
      uniqBy(summaries, ({ externalId }) => externalId).map((summary) =>
        applySummary(source, summary, recordsByExternalId.get(summary.externalId)),
      ),
    );
  }

  const { writeRecordWithTrack, ...trackOperations } = createTrackOperations(
    context,
    table,
    definition,
  );

  const repository = {
    ...trackOperations,
    subscribe: table.subscribe,
    listRecords: table.listRecords,
    getRecord: table.getRecord,

    /** Adds or updates the records of `source` by their `externalId`. */
    upsertSummaries: (source: PlatformSource, summaries: readonly Summary[]) =>
      runExclusively(() => writeSummaries(source, summaries)),

    deleteRecords: (ids: readonly string[]) => runExclusively(() => table.deleteRecords(ids)),
  };

  return { repository, writeRecordWithTrack, writeSummaries };
}
