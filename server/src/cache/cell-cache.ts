import DataLoader from 'dataloader';
import { keyBy, memoize, zip } from 'es-toolkit';
import type { Logger } from 'pino';

import type { CacheEntry, CellStore } from './cell-store.ts';
import type { Cell } from './grid.ts';
import { type Clock, MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '../clock.ts';
import type { Dataset } from '../database/entities.ts';
import type { ClientQuota } from '../forecast/client-quota.ts';
import type { Endpoint } from '../open-meteo/endpoint.ts';
import type { WeatherModel } from '../open-meteo/models.ts';

/** Where one dataset comes from. Cells share an upstream call when they have the same model. */
interface CellSource<Data> {
  dataset: Dataset;
  maxBatchSize: number;
  selectModel: (cell: Cell) => WeatherModel;
  endpoint: Endpoint<Data>;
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
 * upstream call for each model. A miss is charged to `quota`.
 */
export function createCellCache<Data extends object>(
  source: CellSource<Data>,
  { store, clock, logger }: CacheDependencies,
): (cell: Cell, quota: ClientQuota) => Promise<LoadedCell<Data>> {
  const { dataset, maxBatchSize, endpoint } = source;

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
    const values = await endpoint.fetchBatch(cells, model).catch((error: unknown) => {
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

  async function fetchEntry(cell: Cell, model: WeatherModel, quota: ClientQuota) {
    const { refund } = quota.charge(endpoint.getLocationWeight(model));
    try {
      return await getUpstreamLoader(model).load(cell);
    } catch (error) {
      refund();
      throw error;
    }
  }

  return async (cell, quota) => {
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
      return toLoadedCell(await fetchEntry(cell, model, quota));
    } catch (error) {
      if (storedCell) return storedCell;
      throw error;
    }
  };
}
