import { expect, test } from 'vitest';

import type { Route } from '@/domain/library/route';
import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import type { Storage } from '@/services/storage/storage';
import { createRecording } from '@dev/fixtures/recording';
import {
  addFileRoute,
  addRouteSummary,
  createTestStorage,
  STORED_FORECAST,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { loadRouteInputs } from './load-route-inputs';

const loadInputs = (storage: Storage, route: Route) =>
  loadRouteInputs({ storage }, route, DEFAULT_RIDER_PROFILE);

async function createReplayedRoute() {
  const { storage, fileStore } = createTestStorage();
  const trackOptions = { distanceM: 5000 };
  const route = await storage.routes.addRoute({
    name: 'North',
    geometry: generateGeometry(trackOptions),
  });
  const ride = await storage.rides.addRide({
    name: 'North',
    routeId: route.id,
    recording: createRecording(generateTrack(trackOptions)),
  });
  return { storage, fileStore, route: { ...route, pacingRideId: ride.id }, ride };
}

test('joins the geometry, the forecast, the profile and the rider’s choices', async () => {
  const { storage } = createTestStorage();
  const route = { ...(await addFileRoute(storage)), isReversed: true };

  expect(await loadInputs(storage, route)).toEqual({
    geometry: STORED_GEOMETRY,
    forecast: STORED_FORECAST,
    profile: DEFAULT_RIDER_PROFILE,
    plannedStops: [],
    isReversed: true,
    replayPace: null,
    isPacingRideUnavailable: false,
  });
});

test('ignores a choice that was saved after the route was read', async () => {
  const { storage } = createTestStorage();
  const route = await addFileRoute(storage);
  await storage.routes.updateRoute(route.id, { isReversed: true });

  expect(await loadInputs(storage, route)).toMatchObject({ isReversed: false });
});

test('is null for a route whose track is not downloaded', async () => {
  const { storage } = createTestStorage();
  const route = await addRouteSummary(storage, 'planner');

  expect(await loadInputs(storage, route)).toBeNull();
});

test('maps the chosen ride onto the 50 segments of a 5 km route', async () => {
  const { storage, route } = await createReplayedRoute();

  const inputs = await loadInputs(storage, route);

  expect(inputs?.replayPace?.segmentDurationsS).toHaveLength(50);
});

test('uses physics for the reverse of a replayed route', async () => {
  const { storage, route } = await createReplayedRoute();

  expect(await loadInputs(storage, { ...route, isReversed: true })).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: false,
  });
});

test('reports a chosen ride that was deleted', async () => {
  const { storage, route, ride } = await createReplayedRoute();
  await storage.rides.deleteRecords([ride.id]);

  expect(await loadInputs(storage, route)).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: true,
  });
});

test('reports a chosen ride whose file is corrupt', async () => {
  const { storage, fileStore, route, ride } = await createReplayedRoute();
  fileStore.entries.set(`documents/${ride.id}.${ride.track?.fileId}.json`, '{');

  expect(await loadInputs(storage, route)).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: true,
  });
});
