import { millisecondsInDay } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';

import { createActivities, createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import {
  startConnectedHarness,
  startSyncedHarness,
} from '@dev/fake-platforms/testing/platform-harness';
import { createMemoryStores } from '@dev/fakes/memory-stores';

import { disconnectPlatforms } from '../disconnect-platforms';

type Harness = Awaited<ReturnType<typeof startSyncedHarness>>;

const ACCOUNT = { routes: createRoutes(3), activities: createActivities(2) };

const listStoredKeys = ({ keyValueStore, fileStore, secureStore }: Harness) =>
  [keyValueStore, fileStore, secureStore].flatMap(({ entries }) => [...entries.keys()]);

/** Resolves when a request to `path` arrives, with the function that lets the fake answer it. */
function blockRequest({ fake }: Harness, path: string) {
  return new Promise<() => void>((resolveArrival) => {
    fake.interceptRequest = (url) => (url.includes(path) ? new Promise(resolveArrival) : undefined);
  });
}

test.each(['activity', 'planner'] as const)(
  'source %s leaves no data and no grant',
  async (source) => {
    const harness = await startSyncedHarness(source, ACCOUNT);

    expect(await harness.connection.disconnect()).toEqual({ isRevoked: true });

    expect(listStoredKeys(harness)).toEqual([]);
    expect(harness.fake.authorization.grants.size).toBe(0);
  },
);

test('the data is deleted when the server is unreachable', async () => {
  const harness = await startSyncedHarness('activity', ACCOUNT);
  await harness.stopServer();

  expect(await harness.connection.disconnect()).toEqual({ isRevoked: false });

  expect(listStoredKeys(harness)).toEqual([]);
});

test('tokens that cannot be read are still deleted', async () => {
  const harness = await startSyncedHarness('activity', ACCOUNT);
  vi.spyOn(harness.secureStore, 'readSecret').mockRejectedValue(new Error('Decryption failed.'));

  await harness.connection.disconnect();

  expect(listStoredKeys(harness)).toEqual([]);
});

test('a disconnect during a sync aborts its request and leaves nothing', async () => {
  const harness = await startConnectedHarness('activity', ACCOUNT);
  const pendingSync = harness.connection.sync();
  const releaseRequest = await blockRequest(harness, '/athlete/activities');

  await harness.connection.disconnect();
  releaseRequest();
  await pendingSync;

  expect(listStoredKeys(harness)).toEqual([]);
});

test('a disconnect during a refresh revokes the rotated token', async () => {
  const harness = await startConnectedHarness('activity', ACCOUNT);
  harness.clock.advanceBy(millisecondsInDay);
  const pendingSync = harness.connection.sync();
  const releaseRequest = await blockRequest(harness, '/oauth/token');

  const pendingDisconnect = harness.connection.disconnect();
  releaseRequest();
  await Promise.all([pendingSync, pendingDisconnect]);

  expect(listStoredKeys(harness)).toEqual([]);
  expect(harness.fake.authorization.grants.size).toBe(0);
});

test('a disconnect during a download leaves nothing', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(11) });
  const pendingDownload = Promise.allSettled([harness.openRoute('Route 11')]);
  const releaseRequest = await blockRequest(harness, '/export_gpx');

  await harness.connection.disconnect();
  releaseRequest();
  await pendingDownload;

  expect(listStoredKeys(harness)).toEqual([]);
});

test('a platform syncs again after a disconnect and a new connection', async () => {
  const { connection, listNames } = await startSyncedHarness('activity', ACCOUNT);
  await connection.disconnect();

  await connection.connect();
  await connection.sync();

  expect(await listNames('routes')).toHaveLength(3);
});

test('disconnectPlatforms clears both platforms', async () => {
  const harness = await startSyncedHarness('activity', ACCOUNT);
  await harness.connections.planner.connect();

  await disconnectPlatforms(harness.connections);

  expect(listStoredKeys(harness)).toEqual([]);
});

test('tokens that outlived an uninstall are deleted and revoked at launch', async () => {
  const { createApp, secureStore, fake } = await startConnectedHarness('activity');

  await createApp(createMemoryStores()).connection.maintainConnection({ canSync: false });

  expect(secureStore.entries.size).toBe(0);
  expect(fake.authorization.grants.size).toBe(0);
});
