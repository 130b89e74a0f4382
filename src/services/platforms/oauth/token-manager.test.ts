import { millisecondsInHour } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';

import { createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import {
  startConnectedHarness,
  startSyncedHarness,
} from '@dev/fake-platforms/testing/platform-harness';

const TOKEN_LIFETIME_MILLISECONDS = 6 * millisecondsInHour;

test('each rotated refresh token works after a restart', async () => {
  const { clock, createApp, countRequests } = await startConnectedHarness('activity');

  clock.advanceBy(TOKEN_LIFETIME_MILLISECONDS);
  await createApp().connection.sync();
  clock.advanceBy(TOKEN_LIFETIME_MILLISECONDS);
  await createApp().connection.sync();

  expect(countRequests('/oauth/token')).toBe(2);
});

test('concurrent requests share one refresh', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(13) });
  harness.clock.advanceBy(TOKEN_LIFETIME_MILLISECONDS);

  await Promise.all(['Route 11', 'Route 12', 'Route 13'].map(harness.openRoute));

  expect(harness.countRequests('/export_gpx')).toBe(3);
  expect(harness.countRequests('/oauth/token')).toBe(1);
});

test('concurrent 401 responses cause one refresh', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(12) });
  const [grant] = harness.fake.authorization.grants;
  grant.expiresAt = 0;

  const geometries = await Promise.all(['Route 11', 'Route 12'].map(harness.openRoute));

  expect(geometries).toMatchObject([{ loop: 'oneway' }, { loop: 'oneway' }]);
  expect(harness.countRequests('/oauth/token')).toBe(1);
});

async function startHarnessAfterFailedTokenWrite() {
  const harness = await startConnectedHarness('activity');
  harness.clock.advanceBy(TOKEN_LIFETIME_MILLISECONDS);
  vi.spyOn(harness.secureStore, 'writeSecret').mockRejectedValueOnce(new Error('Write failed.'));
  await expect(harness.connection.sync()).rejects.toThrow('Write failed.');
  return harness;
}

test('a rotated token is not used before it is saved', async () => {
  const { countRequests } = await startHarnessAfterFailedTokenWrite();

  expect(countRequests('/api/')).toBe(0);
});

test('a rotated token whose write failed is saved by the next request', async () => {
  const { connection, fake, secureStore } = await startHarnessAfterFailedTokenWrite();

  await connection.sync();

  const [{ refreshToken }] = fake.authorization.grants;
  expect(secureStore.entries.get('credentials.activity')).toContain(refreshToken);
});

test.each(['activity', 'planner'] as const)('a revoked grant expires source %s', async (source) => {
  const { connection, fake } = await startConnectedHarness(source);
  fake.authorization.grants.clear();

  await expect(connection.sync()).rejects.toMatchObject({ code: 'authorization-expired' });

  expect(await connection.readConnection()).toMatchObject({ status: 'expired' });
});

test('a 401 that persists after a refresh expires the connection', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(11) });
  harness.fake.interceptRequest = (url) => (url.startsWith('/api/') ? 401 : undefined);

  await expect(harness.openRoute('Route 11')).rejects.toMatchObject({
    code: 'authorization-expired',
  });

  expect(harness.countRequests('/api/')).toBe(2);
  expect(await harness.connection.readConnection()).toMatchObject({ status: 'expired' });
});

test('an outage during a refresh does not expire the connection', async () => {
  const { connection, fake, clock } = await startConnectedHarness('activity');
  clock.advanceBy(TOKEN_LIFETIME_MILLISECONDS);
  fake.interceptRequest = () => 503;

  await expect(connection.sync()).rejects.toMatchObject({ code: 'request-failed' });

  expect(await connection.readConnection()).toMatchObject({ status: 'error' });
});

test('a connection restored without its tokens expires', async () => {
  const { connection, secureStore } = await startConnectedHarness('activity');
  secureStore.entries.clear();

  await expect(connection.sync()).rejects.toMatchObject({ code: 'authorization-expired' });
});
