import { sortBy } from 'es-toolkit';
import { In, LessThanOrEqual, MoreThan } from 'typeorm';

import { type Clock, MILLISECONDS_PER_HOUR } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { cachedCellEntity, type Dataset } from '../database/entities.ts';

/** How long an entry can stand in for a failed provider call. After that it is deleted. */
export const MAX_ENTRY_AGE_HOURS = 12;

export interface CacheEntry<Data extends object = object> {
  cellKey: string;
  fetchedAt: Date;
  data: Data;
}

export interface CellStore {
  /** Omits cells that are absent or expired. */
  read: (dataset: Dataset, cellKeys: readonly string[]) => Promise<CacheEntry[]>;
  write: (dataset: Dataset, entries: CacheEntry[]) => Promise<void>;
  deleteExpired: () => Promise<void>;
}

export function createCellStore(database: Database, clock: Clock): CellStore {
  const getExpiryCutoff = () => new Date(clock.now() - MAX_ENTRY_AGE_HOURS * MILLISECONDS_PER_HOUR);
  return {
    read: (dataset, cellKeys) => {
      const where = { dataset, cellKey: In(cellKeys), fetchedAt: MoreThan(getExpiryCutoff()) };
      return database.run((manager) => manager.findBy(cachedCellEntity, where));
    },
    write: async (dataset, entries) => {
      // One lock order prevents a deadlock between instances that write overlapping cells.
      const rows = sortBy(entries, ['cellKey']).map((entry) => ({ dataset, ...entry }));
      await database.run((manager) =>
        manager.upsert(cachedCellEntity, rows, ['dataset', 'cellKey']),
      );
    },
    deleteExpired: async () => {
      const where = { fetchedAt: LessThanOrEqual(getExpiryCutoff()) };
      await database.run((manager) => manager.delete(cachedCellEntity, where));
    },
  };
}
