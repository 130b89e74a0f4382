import { millisecondsInWeek } from 'date-fns/constants';

import { getForecastFetchedAt } from '@/domain/forecast/forecast-age';
import type { RouteForecast } from '@/domain/forecast/route-forecast';
import type { Route } from '@/domain/library/route';

import { createChangeEmitter } from '../change-emitter';
import { decodeForecast, encodeForecast } from './formats/forecast-format';
import type { RecordTable } from './records/record-table';
import type { StorageContext } from './storage-context';
import { runInSlices, type TaskPriority } from '../scheduling/run-in-slices';

/** By then a forecast covers no future start. Those of 500 routes would take over 100 MB. */
const RETENTION_MILLISECONDS = 2 * millisecondsInWeek;

/** A forecast is a file of its route, so it is deleted and expires with that route's track. */
export function createForecastRepository(
  { clock, runExclusively }: StorageContext,
  routeTable: RecordTable<Route>,
) {
  const { subscribe, emitChange } = createChangeEmitter<string>();

  const discardForecast = (routeId: string, fileId: string) =>
    runExclusively(async () => {
      const route = await routeTable.getRecord(routeId);
      if (route?.forecast?.fileId !== fileId) return;
      await routeTable.writeRecords([{ ...route, forecast: null }]);
    });

  return {
    /** Calls its listener with the id of each route whose forecast is saved. */
    subscribe,

    purgeExpired: () =>
      runExclusively(async () => {
        const routes = await routeTable.listRecords();
        const cutoff = clock.now() - RETENTION_MILLISECONDS;
        const expiredRoutes = routes.filter(
          ({ forecast }) => forecast && forecast.receivedAt < cutoff,
        );
        await routeTable.writeRecords(expiredRoutes.map((route) => ({ ...route, forecast: null })));
      }),

    /** Null when there is none. An evicted or damaged one is discarded, to be fetched again. */
    readForecast: async (routeId: string, priority?: TaskPriority) => {
      const route = await routeTable.getRecord(routeId);
      if (!route?.forecast) return null;
      const text = await routeTable.readFile(route, route.forecast.fileId);
      const forecast = text === null ? null : await runInSlices(decodeForecast(text), { priority });
      if (!forecast) await discardForecast(routeId, route.forecast.fileId);
      return forecast;
    },

    /** Does nothing when the route has been deleted, or its track replaced, since it was read. */
    saveForecast: async (
      { id, track }: Route,
      forecast: RouteForecast,
      priority?: TaskPriority,
    ) => {
      const text = await runInSlices(encodeForecast(forecast), { priority });
      await runExclusively(async () => {
        const route = await routeTable.getRecord(id);
        if (!route?.track || route.track.fileId !== track?.fileId) return;
        const forecastFile = {
          fileId: await routeTable.writeFile(route, text),
          fetchedAt: getForecastFetchedAt(forecast),
          receivedAt: clock.now(),
        };
        await routeTable.writeRecords([{ ...route, forecast: forecastFile }]);
        emitChange(id);
      });
    },
  };
}
