import type { IncrementalTask } from '@/domain/incremental-task';
import type { StoredRouteInputs } from '@/domain/library/route-inputs';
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

/** Reads storage only. Null when the route does not exist or its track is not downloaded. */
export async function loadRouteInputs(
  { storage }: Pick<Services, 'storage'>,
  routeId: string,
  { priority }: { priority?: TaskPriority } = {},
): Promise<StoredRouteInputs | null> {
  const route = await storage.routes.getRecord(routeId);
  const geometry = await storage.routes.readTrack(routeId);
  if (!route || !geometry) return null;
  const { pacingRideId, plannedStops, isReversed } = route;
  const { profile } = await storage.settings.readValue();
  // An unreadable ride costs the replay, not the route.
  const recording =
    pacingRideId === null ? null : await storage.rides.readTrack(pacingRideId).catch(() => null);
  const replayPace =
    recording && (await runInSlices(matchReplayPace(geometry, recording), { priority }));
  return {
    geometry,
    forecast: await storage.forecasts.readForecast(routeId, priority),
    profile,
    plannedStops,
    isReversed,
    // A ride is matched to the saved direction, so its pace does not fit the reverse.
    replayPace: isReversed ? null : replayPace,
    isPacingRideUnavailable: pacingRideId !== null && replayPace === null,
  };
}
