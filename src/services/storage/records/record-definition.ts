import type { z } from 'zod';

import type { LibraryRecord } from '@/domain/library/library-record';

export interface TableDefinition<Entry> {
  keyPrefix: string;
  recordSchema: z.ZodType<Entry>;
  listFileIds: (record: Entry) => string[];
  /** Returns `record` without its track and without anything derived from the track. */
  removeTrack: (record: Entry) => Entry;
}

export interface TrackDefinition<Entry, Track> extends TableDefinition<Entry> {
  encodeTrack: (track: Track) => unknown;
  /** Reverses `encodeTrack`. */
  trackSchema: z.ZodType<Track>;
  /** Returns the fields of the record that are measured on its track. */
  summarizeTrack: (track: Track) => Partial<Entry>;
}

/** What distinguishes the storage of routes from that of rides. */
export interface RecordDefinition<Entry, Track, Summary> extends TrackDefinition<Entry, Track> {
  createFromSummary: (summary: Summary & LibraryRecord) => Entry;
  updateFromSummary: (record: Entry, summary: Summary) => Entry;
}
