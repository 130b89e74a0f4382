import DataLoader from 'dataloader';
import { keyBy, memoize, zip } from 'es-toolkit';
import type { Logger } from 'pino';

import type { CacheEntry, CellStore } from './cell-store.ts';
import type { Cell } from './grid.ts';
import { type Clock, MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '../clock.ts';
import type { Dataset } from '../database/entities.ts';
import type { WeatherModel } from '../open-meteo/models.ts';

/** Where one dataset comes from. Cells share an upstream call when they have the same model. */
interface CellSource<Data> {
  dataset: Dataset;
  maxBatchSize: number;
  selectModel: (cell: Cell) => WeatherModel;
  /** Resolves with one value for each cell, in order. */
  fetchBatch: (cells: readonly Cell[], model: WeatherModel) => Promise<Data[]>;
}

export interface CacheDependencies {
  store: CellStore;
  clock: Clock;
  logger: Logger;
}

interface LoadedCell<Data> {
  data: Data;
  fetchedAt: number;
  /** In the past when the provider failed and a stale entry is served instead. */
  staleAt: number;
}

/**
 * A read-through cache. Cells loaded in the same tick share one query, and their misses one
 * upstream call for each model.
 */
export function createCellCache<Data extends object>(
  source: CellSource<Data>,
  { store, clock, logger }: CacheDependencies,
): (cell: Cell) => Promise<LoadedCell<Data>> {
  const { dataset, maxBatchSize } = source;

  async function readEntries(cellKeys: readonly string[]) {
    const entriesByKey = keyBy(await store.read(dataset, cellKeys), (entry) => entry.cellKey);
    return cellKeys.map((cellKey) => entriesByKey[cellKey] as CacheEntry<Data> | undefined);
  }

  async function fetchEntries(
    cells: readonly Cell[],
    model: WeatherModel,
  ): Promise<CacheEntry<Data>[]> {
    // Whole minutes, because a millisecond timestamp would identify the cells of one request.
    const now = clock.now();
    const fetchedAt = new Date(now - (now % MILLISECONDS_PER_MINUTE));
    const values = await source.fetchBatch(cells, model).catch((error: unknown) => {
      logger.warn({ error, dataset }, 'An upstream call failed.');
      throw error;
    });
    const entries = zip(cells, values).map(([{ key }, data]) => ({
      cellKey: key,
      fetchedAt,
      data,
    }));
    await store.write(dataset, entries).catch((error: unknown) => {
      logger.warn({ error, dataset }, 'Writing to the cache failed.');
    });
    return entries;
  }

  const storeLoader = new DataLoader(readEntries, { cache: false });
  const getUpstreamLoader = memoize(
    (model: WeatherModel) =>
      new DataLoader((cells: readonly Cell[]) => fetchEntries(cells, model), {
        cache: false,
        maxBatchSize,
      }),
  );

  return async (cell) => {
    const model = source.selectModel(cell);
    const toLoadedCell = ({ data, fetchedAt }: CacheEntry<Data>) => ({
      data,
      fetchedAt: fetchedAt.getTime(),
      staleAt: fetchedAt.getTime() + model.updateIntervalHours * MILLISECONDS_PER_HOUR,
    });
    const storedEntry = await storeLoader.load(cell.key);
    const storedCell = storedEntry && toLoadedCell(storedEntry);
    if (storedCell && clock.now() < storedCell.staleAt) return storedCell;
    try {
      return toLoadedCell(await getUpstreamLoader(model).load(cell));
    } catch (error) {
      if (storedCell) return storedCell;
      throw error;
    }
  };
}
