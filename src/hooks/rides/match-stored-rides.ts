import { type IndexedRoute, indexRoute } from '@/domain/ride/indexed-route';
import { matchRecording } from '@/domain/ride/match-recording';
import type { Stop } from '@/domain/ride/recording';
import { selectCandidates } from '@/domain/ride/select-candidates';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import { runInSlices } from '@/services/scheduling/run-in-slices';
import type { Storage } from '@/services/storage/storage';

/** The rides that may match `geometry`, found without reading any recording. */
export async function findCandidateRides(storage: Storage, geometry: RouteGeometry) {
  const indexedRoute = await runInSlices(indexRoute(geometry));
  const rides = await runInSlices(
    selectCandidates(indexedRoute, await storage.rides.listRecords()),
  );
  return { indexedRoute, rideIds: new Set(rides.map(({ id }) => id)) };
}

/** Null if the ride does not match `route`, or its recording is not stored. */
export async function matchStoredRide(
  storage: Storage,
  route: IndexedRoute,
  rideId: string,
): Promise<{ stops: Stop[] } | null> {
  const recording = await storage.rides.readTrack(rideId);
  if (!recording) return null;
  const pairs = await runInSlices(matchRecording(route, recording));
  return pairs && { stops: recording.stops };
}
