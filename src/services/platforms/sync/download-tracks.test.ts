import { describe, expect, test } from 'vitest';

import {
  createActivities,
  createRoutes,
  TRACK_DISTANCE_M,
} from '@dev/fake-platforms/testing/account-fixtures';
import { startSyncedHarness } from '@dev/fake-platforms/testing/platform-harness';

describe.each(['activity', 'planner'] as const)('source %s', (source) => {
  test('a track keeps its position and elevation', async () => {
    const { openRoute } = await startSyncedHarness(source, { routes: createRoutes(1) });

    const { points } = await openRoute('Route 1');

    expect(points[0]).toMatchObject({ lat: 52, lon: 5 });
    expect(points.at(-1)).toMatchObject({ distanceM: TRACK_DISTANCE_M, elevationM: 50 });
  });

  test('a track is saved in the cache directory', async () => {
    const { fileStore } = await startSyncedHarness(source, { routes: createRoutes(1) });

    expect([...fileStore.entries.keys()]).toEqual([expect.stringMatching(/^cache\//)]);
  });

  test('an evicted track is downloaded again', async () => {
    const { fileStore, openRoute } = await startSyncedHarness(source, { routes: createRoutes(1) });
    fileStore.entries.clear();

    expect(await openRoute('Route 1')).toMatchObject({ distanceM: TRACK_DISTANCE_M });
  });

  test('a route that the platform no longer has is deleted when it is opened', async () => {
    const harness = await startSyncedHarness(source, { routes: createRoutes(1) });
    harness.fileStore.entries.clear();
    harness.account.routes = [];

    expect(await harness.openRoute('Route 1')).toBeNull();
    expect(await harness.listNames('routes')).toEqual([]);
  });
});

test('an older Strava route is downloaded once, when it is first opened', async () => {
  const harness = await startSyncedHarness('activity', { routes: createRoutes(11) });

  await harness.openRoute('Route 11');
  await harness.openRoute('Route 11');

  expect(harness.fake.requests).toEqual(['/api/v3/routes/11/export_gpx']);
});

async function loadFirstRecording({
  storage,
  trackDownloader,
}: Awaited<ReturnType<typeof startSyncedHarness>>) {
  const [{ id }] = await storage.rides.listRecords();
  return storage.rides.loadTrack(id, trackDownloader.downloadRecording);
}

test("a ride's streams give its start time and its auto-paused stop", async () => {
  const startAt = Date.UTC(2027, 4, 1, 7);
  const stops = [{ atM: 2000, durationS: 1200, isAutoPaused: true }];
  const activities = createActivities(1, { startAt, stops });

  const recording = await loadFirstRecording(await startSyncedHarness('activity', { activities }));

  expect(recording).toMatchObject({
    startedAt: startAt,
    stops: [{ atM: expect.closeTo(2000, -2), durationS: expect.closeTo(1200, -2) }],
  });
});

test.each([
  ['are not found', 404],
  ['have no positions', 200],
])('a ride whose streams %s is deleted', async (_title, status) => {
  const harness = await startSyncedHarness('activity', { activities: createActivities(1) });
  harness.fake.interceptRequest = () => status;

  expect(await loadFirstRecording(harness)).toBeNull();
  expect(await harness.listNames('rides')).toEqual([]);
});
