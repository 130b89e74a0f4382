import { expect, test } from 'vitest';

import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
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

async function createReplayedRoute() {
  const { storage, fileStore } = createTestStorage();
  const trackOptions = { distanceM: 5000 };
  const { id: routeId } = await storage.routes.addRoute({
    name: 'North',
    geometry: generateGeometry(trackOptions),
  });
  const ride = await storage.rides.addRide({
    name: 'North',
    routeId,
    recording: createRecording(generateTrack(trackOptions)),
  });
  await storage.routes.updateRoute(routeId, { pacingRideId: ride.id });
  return { storage, fileStore, routeId, ride };
}

test('joins the geometry, the forecast, the profile and the rider’s choices', async () => {
  const { storage } = createTestStorage();
  const { id } = await addFileRoute(storage);
  await storage.routes.updateRoute(id, { isReversed: true });

  expect(await loadRouteInputs({ storage }, id)).toEqual({
    geometry: STORED_GEOMETRY,
    forecast: STORED_FORECAST,
    profile: DEFAULT_RIDER_PROFILE,
    plannedStops: [],
    isReversed: true,
    replayPace: null,
    isPacingRideUnavailable: false,
  });
});

test('is null for a route whose track is not downloaded', async () => {
  const { storage } = createTestStorage();
  const { id } = await addRouteSummary(storage, 'planner');

  expect(await loadRouteInputs({ storage }, id)).toBeNull();
});

test('maps the chosen ride onto the 50 segments of a 5 km route', async () => {
  const { storage, routeId } = await createReplayedRoute();

  const inputs = await loadRouteInputs({ storage }, routeId);

  expect(inputs?.replayPace?.segmentDurationsS).toHaveLength(50);
});

test('uses physics for the reverse of a replayed route', async () => {
  const { storage, routeId } = await createReplayedRoute();
  await storage.routes.updateRoute(routeId, { isReversed: true });

  expect(await loadRouteInputs({ storage }, routeId)).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: false,
  });
});

test('reports a chosen ride that was deleted', async () => {
  const { storage, routeId, ride } = await createReplayedRoute();
  await storage.rides.deleteRecords([ride.id]);

  expect(await loadRouteInputs({ storage }, routeId)).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: true,
  });
});

test('reports a chosen ride whose file is corrupt', async () => {
  const { storage, fileStore, routeId, ride } = await createReplayedRoute();
  fileStore.entries.set(`documents/${ride.id}.${ride.track?.fileId}.json`, '{');

  expect(await loadRouteInputs({ storage }, routeId)).toMatchObject({
    replayPace: null,
    isPacingRideUnavailable: true,
  });
});
