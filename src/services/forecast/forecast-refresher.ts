import pLimit from 'p-limit';

import { listForecastLocations } from '@/domain/forecast/forecast-locations';
import type { IncrementalTask } from '@/domain/incremental-task';
import type { Route } from '@/domain/library/route';
import { UnreadableTrackError } from '@/domain/library/unreadable-track-error';
import type { Position, RouteGeometry } from '@/domain/route/route-geometry';
import { buildSegments } from '@/domain/route/segments';

import type { ForecastClient } from './forecast-client';
import { runInSlices, type TaskPriority } from '../scheduling/run-in-slices';
import { createSingleFlight } from '../scheduling/single-flight';
import type { Storage } from '../storage/storage';

const FETCHES_PER_QUEUE = 2;

/** `immediate` is for an opened route, `high` for a visible row and `low` for any other. */
export type RefreshPriority = 'immediate' | TaskPriority;

interface RefreshOptions {
  priority: RefreshPriority;
  /** Skips a refresh that is still queued. One that has started is completed and saved. */
  signal?: AbortSignal;
}

export interface ForecastRefresher {
  /** Replaces the forecast of `route`, unless it has been replaced since `route` was read. */
  refreshForecast: (route: Route, options: RefreshOptions) => Promise<void>;
}

function* listLocations(geometry: RouteGeometry): IncrementalTask<Position[]> {
  return listForecastLocations(yield* buildSegments(geometry));
}

export function createForecastRefresher(
  storage: Storage,
  forecastClient: ForecastClient,
): ForecastRefresher {
  const queues = {
    immediate: pLimit(Infinity),
    high: pLimit(FETCHES_PER_QUEUE),
    low: pLimit(FETCHES_PER_QUEUE),
  };
  const runOncePerRoute = createSingleFlight<undefined>();

  async function fetchAndSave(
    { id, forecast: previous }: Route,
    priority: TaskPriority,
  ): Promise<undefined> {
    const route = await storage.routes.getRecord(id);
    if (!route || route.forecast?.fileId !== previous?.fileId) return;
    const geometry = await storage.routes.readTrack(id).catch((error: unknown) => {
      // The route's own row reports this. As a failed refresh it would warn about the whole list.
      if (error instanceof UnreadableTrackError) return null;
      throw error;
    });
    if (!geometry) return;
    const locations = await runInSlices(listLocations(geometry), { priority });
    const forecast = await forecastClient.fetchForecast(locations, priority);
    await storage.forecasts.saveForecast(route, forecast, priority);
  }

  return {
    refreshForecast: (route, { priority, signal }) =>
      queues[priority](async () => {
        if (signal?.aborted) return;
        const taskPriority = priority === 'low' ? 'low' : 'high';
        await runOncePerRoute(route.id, () => fetchAndSave(route, taskPriority));
      }),
  };
}
