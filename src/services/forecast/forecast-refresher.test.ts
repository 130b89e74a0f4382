import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import type { RouteForecast } from '@/domain/forecast/route-forecast';
import { addFileRoute, createTestStorage, STORED_FORECAST } from '@dev/fixtures/test-storage';
import { generateGeometry } from '@dev/fixtures/tracks';

import type { ForecastClient } from './forecast-client';
import { createForecastRefresher } from './forecast-refresher';

/** Every fetch is pending until `response` settles. A route is identified by its longitude. */
function createRefresher() {
  const { storage, fileStore } = createTestStorage();
  const response = Promise.withResolvers<RouteForecast>();
  const fetchForecast = vi.fn<ForecastClient['fetchForecast']>(() => response.promise);
  return {
    ...createForecastRefresher(storage, { fetchForecast }),
    storage,
    fileStore,
    response,
    fetchForecast,
    listFetchedLongitudes: () => fetchForecast.mock.calls.map(([locations]) => locations[0]?.lon),
    addRouteAt: (lon: number) =>
      storage.routes.addRoute({
        name: 'North',
        geometry: generateGeometry({ start: { lat: 50, lon }, distanceM: 1000 }),
      }),
  };
}

/** Starts low-priority refreshes of routes at longitudes 1 to 3, of which the last stays queued. */
async function createBusyRefresher() {
  const refresher = createRefresher();
  const routes = await Promise.all(range(1, 4).map(refresher.addRouteAt));
  const controller = new AbortController();
  const refreshes = routes.map((route) =>
    refresher.refreshForecast(route, { priority: 'low', signal: controller.signal }),
  );
  await vi.waitFor(() => expect(refresher.listFetchedLongitudes()).toEqual([1, 2]), 10_000);
  return { ...refresher, refreshes, controller };
}

test('saves the fetched forecast with its route', async () => {
  const { storage, response, addRouteAt, refreshForecast } = createRefresher();
  const route = await addRouteAt(1);
  response.resolve(STORED_FORECAST);

  await refreshForecast(route, { priority: 'low' });

  expect(await storage.forecasts.readForecast(route.id)).toEqual(STORED_FORECAST);
});

test('keeps the stored forecast when the fetch fails', async () => {
  const { storage, fetchForecast, refreshForecast } = createRefresher();
  const route = await addFileRoute(storage);
  fetchForecast.mockRejectedValue(new Error('Timeout.'));

  await expect(refreshForecast(route, { priority: 'immediate' })).rejects.toThrow('Timeout.');

  expect(await storage.forecasts.readForecast(route.id)).toEqual(STORED_FORECAST);
});

test('fetches an opened route ahead of the queue', async () => {
  const { addRouteAt, refreshForecast, listFetchedLongitudes } = await createBusyRefresher();

  void refreshForecast(await addRouteAt(9), { priority: 'immediate' });

  await expect.poll(listFetchedLongitudes, { timeout: 10_000 }).toEqual([1, 2, 9]);
});

test('fetches a queued route when another has finished', async () => {
  const { response, refreshes, listFetchedLongitudes } = await createBusyRefresher();

  response.resolve(STORED_FORECAST);
  await Promise.all(refreshes);

  expect(listFetchedLongitudes()).toEqual([1, 2, 3]);
});

test('skips a queued route whose signal has aborted', async () => {
  const { response, refreshes, controller, listFetchedLongitudes } = await createBusyRefresher();

  controller.abort();
  response.resolve(STORED_FORECAST);
  await Promise.all(refreshes);

  expect(listFetchedLongitudes()).toEqual([1, 2]);
});

test('shares one fetch between concurrent refreshes of a route', async () => {
  const { response, addRouteAt, refreshForecast, fetchForecast } = createRefresher();
  const route = await addRouteAt(1);
  response.resolve(STORED_FORECAST);

  await Promise.all([
    refreshForecast(route, { priority: 'low' }),
    refreshForecast(route, { priority: 'immediate' }),
  ]);

  expect(fetchForecast).toHaveBeenCalledTimes(1);
});

test('skips a route whose forecast was replaced after it was read', async () => {
  const { response, addRouteAt, refreshForecast, fetchForecast } = createRefresher();
  const route = await addRouteAt(1);
  response.resolve(STORED_FORECAST);
  await refreshForecast(route, { priority: 'immediate' });

  await refreshForecast(route, { priority: 'low' });

  expect(fetchForecast).toHaveBeenCalledTimes(1);
});

test('skips a route whose track is unreadable, without failing', async () => {
  const { fileStore, addRouteAt, refreshForecast } = createRefresher();
  const route = await addRouteAt(1);
  fileStore.entries.clear();

  await expect(refreshForecast(route, { priority: 'low' })).resolves.toBeUndefined();
});
