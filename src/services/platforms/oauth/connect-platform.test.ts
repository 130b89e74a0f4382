import { describe, expect, test, vi } from 'vitest';

import { createActivities, createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import { startHarness, startSyncedHarness } from '@dev/fake-platforms/testing/platform-harness';
import { submitConsent } from '@dev/fake-platforms/testing/submit-consent';

function expectCleanState(harness: Awaited<ReturnType<typeof startHarness>>) {
  expect(harness.secureStore.entries.size).toBe(0);
  expect(harness.keyValueStore.entries.size).toBe(0);
  expect(harness.countRequests('/oauth/token')).toBe(0);
}

async function submitConsentWithParameter(authorizationUrl: string, name: string, value: string) {
  const url = new URL(await submitConsent(authorizationUrl));
  url.searchParams.set(name, value);
  return url.href;
}

describe.each(['activity', 'planner'] as const)('source %s', (source) => {
  test('an authorization connects and survives a restart', async () => {
    const { connection, createApp } = await startHarness(source);

    await connection.connect();

    expect(await createApp().connection.readConnection()).toMatchObject({
      status: 'connected',
      missingPermissions: [],
    });
  });

  test('the token is only in the secure store', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    const [{ accessToken }] = harness.fake.authorization.grants;

    const storeNames = ['secureStore', 'keyValueStore', 'fileStore'].filter((name) =>
      [...harness[name].entries.values()].join('').includes(accessToken),
    );

    expect(storeNames).toEqual(['secureStore']);
  });

  test('closing the browser leaves a clean state', async () => {
    const harness = await startHarness(source);
    harness.authBrowser.openAuthSession = async () => null;

    expect(await harness.connection.connect()).toBe('cancelled');
    expectCleanState(harness);
  });

  test('denying access leaves a clean state', async () => {
    const harness = await startHarness(source);
    harness.authBrowser.openAuthSession = (url) => submitConsent(url, { decision: 'deny' });

    await expect(harness.connection.connect()).rejects.toMatchObject({ code: 'access-denied' });
    expectCleanState(harness);
  });

  test.each([
    ['a wrong state', 'state', 'other'],
    ['no code', 'code', ''],
  ])('a redirect with %s is not exchanged', async (_title, name, value) => {
    const harness = await startHarness(source);
    harness.authBrowser.openAuthSession = (url) => submitConsentWithParameter(url, name, value);

    await expect(harness.connection.connect()).rejects.toMatchObject({ code: 'invalid-redirect' });
    expectCleanState(harness);
  });
});

test('a double tap opens one browser', async () => {
  const { connection, authBrowser } = await startHarness('activity');
  const openAuthSession = vi.spyOn(authBrowser, 'openAuthSession');

  await Promise.all([connection.connect(), connection.connect()]);

  expect(openAuthSession).toHaveBeenCalledOnce();
});

test('a grant that cannot read routes is refused', async () => {
  const harness = await startHarness('activity');
  harness.authBrowser.openAuthSession = (url) =>
    submitConsent(url, { scopes: ['activity:read_all'] });

  await expect(harness.connection.connect()).rejects.toMatchObject({ code: 'missing-scope' });
  expectCleanState(harness);
});

test('after reconnecting with only the read scope, a sync keeps only the public routes', async () => {
  const routes = createRoutes(2);
  routes[1].isPrivate = true;
  const harness = await startSyncedHarness('activity', { routes, activities: createActivities(1) });
  harness.authBrowser.openAuthSession = (url) => submitConsent(url, { scopes: ['read'] });

  await harness.connection.connect();
  await harness.connection.sync();

  expect(await harness.connection.readConnection()).toMatchObject({
    status: 'connected',
    missingPermissions: ['private-routes', 'rides'],
  });
  expect(await harness.listNames('routes')).toEqual(['Route 1']);
  expect(await harness.listNames('rides')).toEqual([]);
});

test('a platform that the server has no credentials for is unavailable', async () => {
  const environment = { STRAVA_CLIENT_ID: undefined, STRAVA_CLIENT_SECRET: undefined };
  const { connection } = await startHarness('activity', { environment });

  expect(await connection.checkAvailability()).toBe(false);
  await expect(connection.connect()).rejects.toMatchObject({ code: 'platform-unavailable' });
});
