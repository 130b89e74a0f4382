import { z } from 'zod';

export const RECORD_SOURCES = ['file', 'activity', 'planner'] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];
export type PlatformSource = Exclude<RecordSource, 'file'>;

/** The fields that routes and rides share. */
export const libraryRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(RECORD_SOURCES),
  externalId: z.string().nullable(),
  /** When the platform last changed the record. */
  externalUpdatedAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
  /** Null for a platform record whose track is not downloaded. */
  track: z
    .object({
      /** A file is never rewritten: new content gets a new id. */
      fileId: z.string(),
      /** The record's `expiresAt` when the track was saved. A sync renews only the record. */
      expiresAt: z.number().nullable(),
    })
    .nullable(),
});

export type LibraryRecord = z.infer<typeof libraryRecordSchema>;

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
