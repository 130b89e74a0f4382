import type { IncrementalTask } from '../incremental-task';
import { getPointAtDistance } from './point-at-distance';
import type { RoutePoint } from './route-geometry';

const POINTS_PER_STEP = 2000;

/** Changes `points` in place so that all have an elevation, interpolated by distance, or none has. */
export function* completeElevations(points: readonly RoutePoint[]): IncrementalTask<void> {
  const knownPoints = points.filter(({ elevationM }) => elevationM !== null);
  // Some planners write 0 at every point when they have no elevation.
  const hasElevation = knownPoints.some(({ elevationM }) => elevationM !== 0);
  if (hasElevation && knownPoints.length === points.length) return;

  let visitedCount = 0;
  for (const point of points) {
    if (++visitedCount % POINTS_PER_STEP === 0) yield;
    if (hasElevation)
      point.elevationM ??= getPointAtDistance(knownPoints, point.distanceM).elevationM;
    else point.elevationM = null;
  }
}
