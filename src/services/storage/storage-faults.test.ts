import { expect, test } from 'vitest';

import { forEachWriteFault } from '@dev/fakes/faulty-stores';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createRecording } from '@dev/fixtures/recording';
import {
  addFileRoute,
  addPlatformRoute,
  STORED_AT,
  STORED_FORECAST,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';
import { generateTrack } from '@dev/fixtures/tracks';

import type { Storage } from './storage';
import type { Stores } from './storage-context';

const recording = createRecording(generateTrack({ distanceM: 2000 }));
const startStorage = (stores: Stores) =>
  createMemoryStorage({ clock: { now: () => STORED_AT }, stores });

async function saveEarlierRoutes(stores: Stores) {
  const storage = startStorage(stores);
  await addFileRoute(storage, 'Kept');
  await addPlatformRoute(storage, 'planner', { externalId: '1' });
  await addPlatformRoute(storage, 'planner', { externalId: '2' });
}

async function importRecording({ routes, rides }: Storage) {
  const { id } = await routes.addRoute({ name: 'Imported', geometry: STORED_GEOMETRY });
  await rides.addRide({ name: 'Imported', routeId: id, recording });
}

async function refreshForecasts({ routes, forecasts }: Storage) {
  for (const route of await routes.listRecords())
    await forecasts.saveForecast(route, STORED_FORECAST);
}

async function deletePlatformRoutes({ routes }: Storage) {
  for (const { id, source } of await routes.listRecords()) {
    if (source === 'planner') await routes.deleteRoute(id);
  }
}

async function expectConsistentStorage(stores: Stores) {
  const storage = startStorage(stores);
  await storage.purgeExpired();
  const routes = await storage.routes.listRecords();
  const rides = await storage.rides.listRecords();
  const earlierRoutes = routes.filter(({ name }) => name !== 'Imported');

  expect(routes.map(({ name }) => name)).toContain('Kept');
  expect(await storage.countUnreadableRecords()).toBe(0);
  for (const { id } of routes) expect(await storage.routes.readTrack(id)).toEqual(STORED_GEOMETRY);
  for (const { id } of rides) expect(await storage.rides.readTrack(id)).toEqual(recording);
  for (const { id } of earlierRoutes) {
    expect(await storage.forecasts.readForecast(id)).toEqual(STORED_FORECAST);
  }
  const fileNames = [
    ...(await stores.fileStore.listFileNames('documents')),
    ...(await stores.fileStore.listFileNames('cache')),
  ];
  expect(fileNames).toHaveLength(routes.length + rides.length + earlierRoutes.length);
}

test.each([
  // A file and a record, for the route and for the ride.
  ['an import', importRecording, 2 * 2],
  // The new file, the record and the old file, for three routes.
  ['a refresh', refreshForecasts, 3 * 3],
  // The record, two files and the tombstone, for two routes.
  ['a deletion', deletePlatformRoutes, 4 * 2],
  // One batch of records, four files and the tombstones.
  ['a disconnect', (storage: Storage) => storage.deleteSource('planner'), 1 + 4 + 1],
])('every route opens after any write of %s fails', async (_, runOperation, expectedWriteCount) => {
  const writeCount = await forEachWriteFault({
    arrange: saveEarlierRoutes,
    act: (stores) => runOperation(startStorage(stores)),
    assert: expectConsistentStorage,
  });

  expect(writeCount).toBe(expectedWriteCount);
});
