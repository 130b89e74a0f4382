import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import {
  createActivities,
  createRoutes,
  TRACK_DISTANCE_M,
} from '@dev/fake-platforms/testing/account-fixtures';
import {
  startConnectedHarness,
  startHarness,
  startSyncedHarness,
} from '@dev/fake-platforms/testing/platform-harness';
import { forEachWriteFault } from '@dev/fakes/faulty-stores';
import { generateGeometry } from '@dev/fixtures/tracks';

test('a sync of 300 routes and 2,000 rides makes at most 40 Strava requests', async () => {
  const account = { routes: createRoutes(300), activities: createActivities(2000) };
  const { connection, fake, listNames } = await startConnectedHarness('activity', account);

  await connection.sync();

  expect(await listNames('routes')).toHaveLength(300);
  expect(await listNames('rides')).toHaveLength(2000);
  // Each list ends with an empty page, and 10 tracks are downloaded.
  expect(fake.requests).toHaveLength(3 + 11 + 10);
});

test('a sync reports the progress of each phase', async () => {
  const account = { routes: createRoutes(2), activities: createActivities(3) };
  const { connection } = await startConnectedHarness('activity', account);
  const reports: unknown[] = [];
  connection.subscribeToProgress(() => reports.push(connection.getProgress()));

  await connection.sync();

  expect(reports).toContainEqual({ phase: 'routes', completedCount: 2, totalCount: null });
  expect(reports).toContainEqual({ phase: 'rides', completedCount: 3, totalCount: null });
  expect(reports.slice(-2)).toEqual([{ phase: 'tracks', completedCount: 1, totalCount: 2 }, null]);
});

test('a double tap syncs once', async () => {
  const { connection, countRequests } = await startConnectedHarness('planner');

  await Promise.all([connection.sync(), connection.sync()]);

  expect(countRequests('/routes.json')).toBe(1);
});

test.each([429, 503])('a single %i is retried', async (status) => {
  const harness = await startConnectedHarness('activity', { routes: createRoutes(1) });
  const statuses = [status];
  harness.fake.interceptRequest = () => statuses.shift();

  await harness.connection.sync();

  expect(await harness.listNames('routes')).toEqual(['Route 1']);
});

test.each([
  [429, 'rate-limited'],
  [503, 'request-failed'],
])('a second %i is reported as %s', async (status, code) => {
  const { connection, fake } = await startConnectedHarness('activity');
  fake.interceptRequest = () => status;

  await expect(connection.sync()).rejects.toMatchObject({ code });

  expect(fake.requests).toHaveLength(2);
  expect(await connection.readConnection()).toMatchObject({
    status: 'error',
    syncFailure: { code },
  });
});

test('a successful sync clears the error', async () => {
  const { connection, fake, clock } = await startConnectedHarness('activity');
  const statuses = [403];
  fake.interceptRequest = () => statuses.shift();
  await expect(connection.sync()).rejects.toMatchObject({ code: 'request-failed' });

  await connection.sync();

  const expected = { status: 'connected', syncFailure: null, lastSyncAt: clock.now() };
  expect(await connection.readConnection()).toMatchObject(expected);
});

test('an unreadable track does not stop the download of the others', async () => {
  const harness = await startConnectedHarness('activity', { routes: createRoutes(2) });
  harness.fake.interceptRequest = (url) => (url.includes('/routes/1/') ? 200 : undefined);

  await harness.connection.sync();

  expect(await harness.findRoute('Route 1')).toMatchObject({ track: null });
  expect(await harness.findRoute('Route 2')).toHaveProperty('track.fileId');
});

test('a track that would expire before the next sync is downloaded again', async () => {
  const { connection, clock, findRoute } = await startSyncedHarness('activity', {
    routes: createRoutes(1),
  });
  clock.advanceBy(6 * millisecondsInDay);

  await connection.sync();

  const expiresAt = clock.now() + 7 * millisecondsInDay;
  expect(await findRoute('Route 1')).toMatchObject({ track: { expiresAt } });
});

test('purged routes come back without being asked for', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(2) });
  harness.clock.advanceBy(8 * millisecondsInDay);
  await harness.storage.purgeExpired();

  await harness.connection.maintainConnection({ canSync: true });

  expect(await harness.listNames('routes')).toEqual(['Route 1', 'Route 2']);
});

test('a launch on the day after a sync makes no Strava request', async () => {
  const { connection, clock, fake } = await startSyncedHarness('activity');
  clock.advanceBy(millisecondsInDay);

  await connection.maintainConnection({ canSync: true });

  expect(fake.requests).toEqual([]);
});

test('after any failed write during a sync, every earlier route opens and the next sync completes', async () => {
  const { account, clock, createApp } = await startHarness('activity', {
    activities: createActivities(2),
  });

  const writeCount = await forEachWriteFault({
    arrange: async (stores) => {
      // Each scenario gets a new rate limit window.
      clock.advanceBy(millisecondsInDay);
      const { connection, storage } = createApp(stores);
      const geometry = generateGeometry({ distanceM: TRACK_DISTANCE_M });
      await storage.routes.addRoute({ name: 'Imported', geometry });
      const [unchanged, edited, deleted, added] = createRoutes(4);
      account.routes = [unchanged, edited, deleted];
      await connection.connect();
      await connection.sync();
      account.routes = [unchanged, { ...edited, updatedAt: clock.now() }, added];
    },
    act: (stores) => createApp(stores).connection.sync(),
    assert: async (stores) => {
      const { connection, openRoute, listNames } = createApp(stores);
      for (const name of ['Imported', 'Route 1', 'Route 2']) {
        expect(await openRoute(name)).toMatchObject({ distanceM: TRACK_DISTANCE_M });
      }
      await connection.sync();
      expect(await listNames('routes')).toEqual(['Imported', 'Route 1', 'Route 2', 'Route 4']);
    },
  });

  expect(writeCount).toBeGreaterThan(8);
});
