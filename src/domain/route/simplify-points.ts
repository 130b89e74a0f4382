import type { IncrementalTask } from '../incremental-task';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';
import type { RoutePoint } from './route-geometry';

const POSITION_TOLERANCE_M = 5;
const ELEVATION_TOLERANCE_M = 1.5;
/** Fixed chunks bound the recursion depth and keep the total time linear. */
const CHUNK_POINT_COUNT = 128;

/** The point that is farthest out of tolerance if the range becomes one edge, or null. */
function findWorstIndex(points: readonly RoutePoint[], firstIndex: number, lastIndex: number) {
  const first = points[firstIndex];
  const last = points[lastIndex];
  if (!first || !last) return null;

  const lengthM = last.distanceM - first.distanceM;
  const latSpan = last.lat - first.lat;
  // Not wrapped: a crossing of the date line counts as an error, which keeps both of its points.
  const lonSpan = last.lon - first.lon;
  const firstElevationM = first.elevationM ?? 0;
  const riseM = (last.elevationM ?? 0) - firstElevationM;
  const latScale = METRES_PER_DEGREE / POSITION_TOLERANCE_M;
  const lonScale = latScale * Math.cos(((first.lat + last.lat) / 2) * RADIANS_PER_DEGREE);

  let worstIndex = null;
  let worstSquaredError = 1;
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const point = points[index] ?? first;
    const fraction = (point.distanceM - first.distanceM) / lengthM;
    const north = (point.lat - first.lat - latSpan * fraction) * latScale;
    const east = (point.lon - first.lon - lonSpan * fraction) * lonScale;
    const up =
      ((point.elevationM ?? 0) - firstElevationM - riseM * fraction) / ELEVATION_TOLERANCE_M;
    const squaredError = north * north + east * east + up * up;
    if (squaredError > worstSquaredError) {
      worstIndex = index;
      worstSquaredError = squaredError;
    }
  }
  return worstIndex;
}

/**
 * Douglas-Peucker simplification that compares each point with the simplified line at the same
 * `distanceM`. The usual perpendicular offset would flatten the hills of a straight road and merge
 * repeated passes of it into one.
 */
export function* simplifyPoints<Point extends RoutePoint>(
  points: readonly Point[],
): IncrementalTask<Point[]> {
  const keptPoints = points.slice(0, 1);

  function simplifyRange(firstIndex: number, lastIndex: number) {
    const worstIndex = findWorstIndex(points, firstIndex, lastIndex);
    if (worstIndex !== null) {
      simplifyRange(firstIndex, worstIndex);
      simplifyRange(worstIndex, lastIndex);
    } else if (points[lastIndex]) {
      keptPoints.push(points[lastIndex]);
    }
  }

  for (let index = 0; index < points.length - 1; index += CHUNK_POINT_COUNT) {
    simplifyRange(index, Math.min(index + CHUNK_POINT_COUNT, points.length - 1));
    yield;
  }
  return keptPoints;
}
