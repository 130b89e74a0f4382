/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment -- TypeORM declares its options as a class, but takes a literal. */
import { EntitySchema } from 'typeorm';

export type Dataset = 'forecast' | 'ensemble';

interface CachedCellRow {
  dataset: Dataset;
  cellKey: string;
  fetchedAt: Date;
  data: object;
}

export const cachedCellEntity = new EntitySchema<CachedCellRow>({
  name: 'CachedCell',
  tableName: 'cached_cells',
  columns: {
    dataset: { type: 'text', primary: true },
    cellKey: { name: 'cell_key', type: 'text', primary: true },
    fetchedAt: { name: 'fetched_at', type: 'timestamptz' },
    // Read and written only as a whole, for which json is smaller and faster than jsonb.
    data: { type: 'json' },
  },
  indices: [{ name: 'cached_cells_fetched_at_index', columns: ['fetchedAt'] }],
});

interface UpstreamUsageRow {
  /** A UTC date, YYYY-MM-DD. */
  day: string;
  /** PostgreSQL returns a numeric as text. */
  weightedCalls: string;
}

export const upstreamUsageEntity = new EntitySchema<UpstreamUsageRow>({
  name: 'UpstreamUsage',
  tableName: 'upstream_usage',
  columns: {
    day: { type: 'date', primary: true },
    weightedCalls: { name: 'weighted_calls', type: 'numeric' },
  },
});
