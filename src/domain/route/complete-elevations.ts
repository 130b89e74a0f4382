import type { IncrementalTask } from '../incremental-task';
import { getPointAtDistance } from './point-at-distance';
import type { RoutePoint } from './route-geometry';

/** Steeper than any road. */
const MAX_GRADE = 0.5;
const POINTS_PER_STEP = 2000;

/** Planners and phones write 0 for an unknown elevation. A real 0 is reached by a rideable slope. */
function reachesSeaLevel(points: readonly RoutePoint[]): boolean {
  return points.some((point, index) => {
    const previous = points[index - 1] ?? point;
    if ((previous.elevationM === 0) === (point.elevationM === 0)) return false;
    const riseM = (point.elevationM ?? 0) - (previous.elevationM ?? 0);
    return Math.abs(riseM) <= MAX_GRADE * (point.distanceM - previous.distanceM);
  });
}

/** Changes `points` in place so that all have an elevation, interpolated by distance, or none has. */
export function* completeElevations(points: readonly RoutePoint[]): IncrementalTask<void> {
  const unverifiedPoints = points.filter(({ elevationM }) => !elevationM);
  if (unverifiedPoints.length === 0) return;

  yield;
  let knownPoints = points.filter(({ elevationM }) => elevationM !== null);
  const isZeroKnown = reachesSeaLevel(knownPoints);
  if (!isZeroKnown) knownPoints = knownPoints.filter(({ elevationM }) => elevationM !== 0);

  let visitedCount = 0;
  for (const point of unverifiedPoints) {
    if (visitedCount++ % POINTS_PER_STEP === 0) yield;
    if (point.elevationM === 0 && isZeroKnown) continue;
    point.elevationM =
      knownPoints.length > 0 ? getPointAtDistance(knownPoints, point.distanceM).elevationM : null;
  }
}
