import type { Location, LocationForecast } from '@ridevane/api-schema/forecast';
import { LRUCache } from 'lru-cache';

import { buildSamples } from './build-samples.ts';
import type { ClientQuota } from './client-quota.ts';
import { type CacheDependencies, createCellCache } from '../cache/cell-cache.ts';
import { getEnsembleCell, getForecastCell } from '../cache/grid.ts';
import { shareConcurrentLoads } from '../cache/share-concurrent-loads.ts';
import { ENSEMBLE_MODEL, selectModel } from '../open-meteo/models.ts';
import type { OpenMeteoClient } from '../open-meteo/open-meteo-client.ts';

// Either batch is a reply of about 1 MB.
const FORECAST_BATCH_SIZE = 50;
const ENSEMBLE_BATCH_SIZE = 10;
const MEMORY_CACHE_BYTES = 16_000_000;

interface SerializedForecast {
  json: Buffer;
  staleAt: number;
}

export interface ForecastService {
  /** The JSON of a LocationForecast. Call it for all locations in one tick, so that they batch. */
  getForecastJson: (location: Location, quota: ClientQuota) => Promise<Buffer>;
}

export function createForecastService(
  dependencies: CacheDependencies & { client: OpenMeteoClient },
): ForecastService {
  const { client, clock } = dependencies;
  const loadSeries = createCellCache(
    {
      dataset: 'forecast',
      maxBatchSize: FORECAST_BATCH_SIZE,
      selectModel,
      endpoint: client.forecast,
    },
    dependencies,
  );
  const loadSpread = shareConcurrentLoads(
    createCellCache(
      {
        dataset: 'ensemble',
        maxBatchSize: ENSEMBLE_BATCH_SIZE,
        selectModel: () => ENSEMBLE_MODEL,
        endpoint: client.ensemble,
      },
      dependencies,
    ),
  );
  // Serializing is most of the work of a warm request, so recently used cells skip it.
  const memoryCache = new LRUCache<string, SerializedForecast>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  const loadForecastJson = shareConcurrentLoads(async (cell, quota) => {
    const [series, spread] = await Promise.all([
      loadSeries(cell, quota),
      // The forecast is useful without its spread.
      loadSpread(getEnsembleCell(cell), quota).catch(() => undefined),
    ]);
    const forecast: LocationForecast = {
      fetchedAt: series.fetchedAt,
      samples: buildSamples(cell, series.data, spread?.data),
    };
    const json = Buffer.from(JSON.stringify(forecast));
    if (spread) {
      memoryCache.set(cell.key, { json, staleAt: Math.min(series.staleAt, spread.staleAt) });
    }
    return json;
  });

  return {
    getForecastJson: async (location, quota) => {
      const cell = getForecastCell(location);
      const cached = memoryCache.get(cell.key);
      return cached && clock.now() < cached.staleAt ? cached.json : loadForecastJson(cell, quota);
    },
  };
}
