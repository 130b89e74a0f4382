import { expect, test } from 'vitest';

import { createActivities, createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import { startSyncedHarness } from '@dev/fake-platforms/testing/platform-harness';

test('route ids above 2^53 keep every digit', async () => {
  const ids = [String(2n ** 61n + 1n), String(2n ** 61n + 2n)];
  const routes = ids.flatMap((id) => createRoutes(1, { id }));

  const { storage } = await startSyncedHarness('activity', { routes });

  expect(await storage.routes.listRecords()).toMatchObject(
    ids.map((externalId) => ({ externalId, track: { fileId: expect.any(String) } })),
  );
});

test('a short page does not end the list', async () => {
  const routes = createRoutes(201);
  routes[0].isPrivate = true;
  const { fake, connection, listNames } = await startSyncedHarness('activity', { routes });
  const [grant] = fake.authorization.grants;
  grant.scopes = ['read', 'activity:read_all'];

  await connection.sync();

  expect(await listNames('routes')).toEqual(routes.slice(1).map(({ name }) => name));
});

test('a page without a cycling route does not end the list', async () => {
  const routes = createRoutes(201, { isHike: true });
  routes[200].isHike = false;

  const { listNames } = await startSyncedHarness('activity', { routes });

  expect(await listNames('routes')).toEqual(['Route 201']);
});

test.each([
  ['a gravel ride', 1, { sportType: 'GravelRide' }],
  ['a run', 0, { sportType: 'Run' }],
  ['a virtual ride', 0, { sportType: 'VirtualRide' }],
  ['a trainer ride', 0, { isTrainer: true }],
  ['a manual ride', 0, { points: null }],
])('%s gives %i listed rides', async (_title, expectedCount, overrides) => {
  const activities = createActivities(1, overrides);

  const { listNames } = await startSyncedHarness('activity', { activities });

  expect(await listNames('rides')).toHaveLength(expectedCount);
});
