import { expect, test } from 'vitest';

import { createRoutes } from '@dev/fake-platforms/testing/account-fixtures';
import {
  startConnectedHarness,
  startSyncedHarness,
} from '@dev/fake-platforms/testing/platform-harness';

import { isCyclingRoute } from './ridewithgps-route-detail';
import { convertRoutePage, routePageSchema } from './ridewithgps-route-list';

test('a 403 removes that route and keeps the connection', async () => {
  const harness = await startConnectedHarness('planner', { routes: createRoutes(2) });
  harness.fake.interceptRequest = (url) => (url.endsWith('/routes/1.json') ? 403 : undefined);

  await harness.connection.sync();

  expect(await harness.listNames('routes')).toEqual(['Route 2']);
  expect(await harness.connection.readConnection()).toMatchObject({ status: 'connected' });
});

test('a hiking route is not downloaded again by the next sync', async () => {
  const harness = await startSyncedHarness('planner', {
    routes: createRoutes(1, { isHike: true }),
  });

  await harness.connection.sync();

  expect(harness.countRequests('/routes/1.json')).toBe(0);
});

test('an archived route is not listed', async () => {
  const routes = createRoutes(1, { isArchived: true });

  const { listNames } = await startSyncedHarness('planner', { routes });

  expect(await listNames('routes')).toEqual([]);
});

test('a route with only an id is listed under that id', () => {
  const body = { routes: [{ id: 7 }], meta: { pagination: { record_count: 1, page_count: 1 } } };

  const { entries } = convertRoutePage(routePageSchema.parse(body), 1);

  expect(entries).toMatchObject([{ externalId: '7', name: '#7', ascentM: null }]);
});

test.each([
  [[], true],
  [['unknown:generic'], true],
  [['e_biking:road'], true],
  [['walking:hiking', 'cycling:gravel'], true],
  [['cycling:virtual'], false],
  [['motorcycling:generic'], false],
])('isCyclingRoute with activity types %j is %s', (activityTypes, expected) => {
  expect(isCyclingRoute({ activity_types: activityTypes })).toBe(expected);
});
