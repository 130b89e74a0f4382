import type { IncrementalTask } from '@/domain/incremental-task';
import type { Route } from '@/domain/library/route';
import type { StoredRouteInputs } from '@/domain/library/route-inputs';
import type { RiderProfile } from '@/domain/pacing/rider-profile';
import type { Recording } from '@/domain/ride/recording';
import { computeReplayPace, type ReplayPace } from '@/domain/ride/replay-pace';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import { buildSegments } from '@/domain/route/segments';
import { runInSlices, type TaskPriority } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

function* matchReplayPace(
  geometry: RouteGeometry,
  recording: Recording,
): IncrementalTask<ReplayPace | null> {
  const segments = yield* buildSegments(geometry);
  return yield* computeReplayPace(geometry, segments, recording);
}

/**
 * Null when `route` is deleted or its track is not downloaded. The rider's choices are arguments,
 * because those in storage may have changed since the caller built its query key.
 */
export async function loadRouteInputs(
  { storage }: Pick<Services, 'storage'>,
  { id, pacingRideId, plannedStops, isReversed }: Route,
  profile: RiderProfile,
  priority?: TaskPriority,
): Promise<StoredRouteInputs | null> {
  const geometry = await storage.routes.readTrack(id);
  if (!geometry) return null;
  // With an unreadable ride, the route still opens at the physics pace.
  const recording =
    pacingRideId === null ? null : await storage.rides.readTrack(pacingRideId).catch(() => null);
  const replayPace =
    recording && (await runInSlices(matchReplayPace(geometry, recording), { priority }));
  return {
    geometry,
    forecast: await storage.forecasts.readForecast(id, priority),
    profile,
    plannedStops,
    isReversed,
    // A ride is matched to the saved direction, so its pace does not fit the reverse.
    replayPace: isReversed ? null : replayPace,
    isPacingRideUnavailable: pacingRideId !== null && replayPace === null,
  };
}
