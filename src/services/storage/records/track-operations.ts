import type { LibraryRecord } from '@/domain/library/library-record';
import { UnreadableTrackError } from '@/domain/library/unreadable-track-error';

import type { TrackDefinition } from './record-definition';
import type { RecordTable } from './record-table';
import { createSingleFlight } from '../../scheduling/single-flight';
import type { StorageContext } from '../storage-context';
import { deserializeData, serializeData } from '../stored-format';

export function createTrackOperations<Entry extends LibraryRecord, Track>(
  { runExclusively }: StorageContext,
  table: RecordTable<Entry>,
  { encodeTrack, trackSchema, summarizeTrack, removeTrack }: TrackDefinition<Entry, Track>,
) {
  const runOncePerRecord = createSingleFlight<Track | null>();

  async function writeRecordWithTrack(record: Entry, track: Track): Promise<Entry> {
    const fileId = await table.writeFile(record, serializeData(encodeTrack(track)));
    const savedRecord = { ...removeTrack(record), track: { fileId, expiresAt: record.expiresAt } };
    await table.writeRecords([savedRecord]);
    return savedRecord;
  }

  /** Does nothing when the record no longer exists. */
  function saveTrack(id: string, track: Track): Promise<void> {
    return runExclusively(async () => {
      const record = await table.getRecord(id);
      if (record) await writeRecordWithTrack({ ...record, ...summarizeTrack(track) }, track);
    });
  }

  /** Null when the record does not exist, or its track has to be downloaded. */
  async function readTrack(id: string): Promise<Track | null> {
    const record = await table.getRecord(id);
    if (!record?.track) return null;
    const { fileId } = record.track;
    const track = deserializeData(await table.readFile(record, fileId), trackSchema);
    if (track !== null) return track;
    return runExclusively(async () => {
      const current = await table.getRecord(id);
      if (current?.track?.fileId !== fileId) return null;
      if (current.source === 'file') throw new UnreadableTrackError(id);
      await table.writeRecords([removeTrack(current)]);
      return null;
    });
  }

  /** Reads the track, or else downloads and saves it. Null when the record does not exist. */
  function loadTrack(id: string, download: (record: Entry) => Promise<Track>) {
    return runOncePerRecord(id, async () => {
      const storedTrack = await readTrack(id);
      const record = await table.getRecord(id);
      if (storedTrack !== null || !record) return storedTrack;
      try {
        const track = await download(record);
        await saveTrack(id, track);
        return track;
      } catch (error) {
        // A download deletes a record that the platform no longer has.
        if (await table.getRecord(id)) throw error;
        return null;
      }
    });
  }

  return { writeRecordWithTrack, saveTrack, readTrack, loadTrack };
}
