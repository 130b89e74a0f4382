import { expect, test } from 'vitest';

import { createUniformForecast } from '@dev/fixtures/forecast';
import {
  addFileRoute,
  addPlatformRoute,
  createTestStorage,
  STORED_AT,
  STORED_FORECAST,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';
import { generateGeometry } from '@dev/fixtures/tracks';

test('a forecast survives a restart with its missing values and thunder', async () => {
  const { storage, restartStorage } = createTestStorage();
  const route = await addFileRoute(storage);
  const forecast = createUniformForecast(STORED_GEOMETRY, STORED_AT, {
    precipProb: null,
    thunder: true,
  });

  await storage.forecasts.saveForecast(route, forecast);

  expect(await restartStorage().forecasts.readForecast(route.id)).toEqual(forecast);
});

test('a new forecast deletes the file of the old one', async () => {
  const { storage, fileStore } = createTestStorage();
  const route = await addFileRoute(storage);

  await storage.forecasts.saveForecast(route, STORED_FORECAST);

  expect(fileStore.entries.size).toBe(2);
});

test('a rename during a fetch is kept', async () => {
  const { storage } = createTestStorage();
  const route = await addFileRoute(storage);
  await storage.routes.updateRoute(route.id, { name: 'Renamed' });

  await storage.forecasts.saveForecast(route, STORED_FORECAST);

  expect(await storage.routes.getRecord(route.id)).toMatchObject({ name: 'Renamed' });
});

test('a forecast that arrives after its route was deleted leaves nothing', async () => {
  const { storage, keyValueStore, fileStore } = createTestStorage();
  const route = await addFileRoute(storage);

  await Promise.all([
    storage.forecasts.saveForecast(route, STORED_FORECAST),
    storage.routes.deleteRoute(route.id),
  ]);

  expect([...keyValueStore.entries, ...fileStore.entries]).toEqual([]);
});

test('a forecast that arrives after its track was replaced is dropped', async () => {
  const { storage } = createTestStorage();
  const route = await addPlatformRoute(storage, 'planner');
  await storage.routes.saveTrack(route.id, generateGeometry({ start: { lat: 45, lon: 6 } }));

  await storage.forecasts.saveForecast(route, STORED_FORECAST);

  expect(await storage.forecasts.readForecast(route.id)).toBeNull();
});

test.each([
  ['inside a line', (text: string) => text.slice(0, -20)],
  ['at the end of a line', (text: string) => text.slice(0, text.lastIndexOf('\n'))],
])('a forecast that is truncated %s is discarded', async (_, truncateText) => {
  const { storage, fileStore } = createTestStorage();
  const { id, forecast } = await addFileRoute(storage);
  const path = `documents/${id}.${forecast?.fileId}.json`;
  fileStore.entries.set(path, truncateText(fileStore.entries.get(path) ?? ''));

  expect(await storage.forecasts.readForecast(id)).toBeNull();
  expect(await storage.routes.getRecord(id)).toMatchObject({ forecast: null });
});
