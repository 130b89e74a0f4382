import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { createActivities, createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import { startSyncedHarness } from '@dev/fake-platforms/testing/platform-harness';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

describe.each(['activity', 'planner'] as const)('source %s', (source) => {
  test('450 routes are listed over several pages', async () => {
    const routes = createRoutes(450);

    const { listNames } = await startSyncedHarness(source, { routes });

    expect(await listNames('routes')).toEqual(routes.map(({ name }) => name));
  });

  test('a second sync changes nothing', async () => {
    const account = { routes: createRoutes(12), activities: createActivities(2) };
    const { connection, keyValueStore, fileStore } = await startSyncedHarness(source, account);
    const entriesBefore = [...keyValueStore.entries, ...fileStore.entries];

    await connection.sync();

    expect([...keyValueStore.entries, ...fileStore.entries]).toEqual(entriesBefore);
  });

  test('a renamed route keeps its id', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    const { id } = await harness.findRoute('Route 1');
    harness.account.routes[0].name = 'Renamed';

    await harness.connection.sync();

    expect(await harness.storage.routes.listRecords()).toMatchObject([{ id, name: 'Renamed' }]);
  });

  test('an edited route gets its new track', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    const points = generateTrack({ distanceM: 8000 });
    harness.account.routes = createRoutes(1, { points, updatedAt: harness.clock.now() });

    await harness.connection.sync();

    expect(await harness.openRoute('Route 1')).toMatchObject({ distanceM: 8000 });
  });

  test('a route deleted on the platform is deleted with its file, and an imported route stays', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    await harness.storage.routes.addRoute({ name: 'Imported', geometry: generateGeometry() });
    harness.account.routes = [];

    await harness.connection.sync();

    expect(await harness.listNames('routes')).toEqual(['Imported']);
    expect(await harness.fileStore.listFileNames('cache')).toEqual([]);
  });

  test('a failure on the second page deletes no route', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(201) });
    harness.fake.interceptRequest = (url) => (url.includes('?page=2') ? 400 : undefined);

    await expect(harness.connection.sync()).rejects.toMatchObject({ code: 'request-failed' });

    expect(await harness.listNames('routes')).toHaveLength(201);
  });

  test('a response of another shape deletes no route', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    harness.fake.interceptRequest = () => 200;

    await expect(harness.connection.sync()).rejects.toMatchObject({ code: 'request-failed' });

    expect(await harness.listNames('routes')).toEqual(['Route 1']);
  });

  test('a hiking route is not listed', async () => {
    const routes = createRoutes(2);
    routes[0].isHike = true;

    const { listNames } = await startSyncedHarness(source, { routes });

    expect(await listNames('routes')).toEqual(['Route 2']);
  });
});

test('a ride deleted on Strava is deleted', async () => {
  const harness = await startSyncedHarness('activity', { activities: createActivities(2) });
  harness.account.activities.shift();

  await harness.connection.sync();

  expect(await harness.listNames('rides')).toEqual(['Ride 2']);
});

test('only the newest 3,000 rides are listed', async () => {
  const activities = createActivities(3001);

  const { listNames } = await startSyncedHarness('activity', { activities });

  expect(await listNames('rides')).toEqual(activities.slice(0, 3000).map(({ name }) => name));
});

test('Strava routes, tracks and rides expire 7 days after their fetch', async () => {
  const account = { routes: createRoutes(1), activities: createActivities(1) };

  const { storage, clock } = await startSyncedHarness('activity', account);

  const expiresAt = clock.now() + 7 * millisecondsInDay;
  expect(await storage.routes.listRecords()).toMatchObject([{ expiresAt, track: { expiresAt } }]);
  expect(await storage.rides.listRecords()).toMatchObject([{ expiresAt }]);
});

test('Ride with GPS routes do not expire', async () => {
  const { findRoute } = await startSyncedHarness('planner', { routes: createRoutes(1) });

  expect(await findRoute('Route 1')).toMatchObject({ expiresAt: null });
});
