export const RECORD_SOURCES = ['file', 'activity', 'planner'] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];
export type PlatformSource = Exclude<RecordSource, 'file'>;

/** Points at a file that is never rewritten: new content gets a new `fileId`. */
export interface TrackFile {
  fileId: string;
  /** The record's `expiresAt` when the track was saved. A sync renews the record, not its track. */
  expiresAt: number | null;
}

/** The fields that routes and rides share. */
export interface LibraryRecord {
  id: string;
  name: string;
  source: RecordSource;
  externalId: string | null;
  /** When the platform last changed the record. */
  externalUpdatedAt: number | null;
  expiresAt: number | null;
  /** Null for a platform record whose track is not downloaded. */
  track: TrackFile | null;
}

/** The fields that every entry of a platform's route or ride list has. */
export interface PlatformSummary extends Pick<
  LibraryRecord,
  'name' | 'externalUpdatedAt' | 'expiresAt'
> {
  externalId: string;
}

export function isExpired({ expiresAt }: { expiresAt: number | null }, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}
