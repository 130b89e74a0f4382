import type { IncrementalTask } from '../incremental-task';
import { computeDistanceM } from './geodesy';
import type { RoutePoint, TrackPoint } from './route-geometry';

const POINTS_PER_STEP = 2000;

/** Interpolates by distance between known elevations, and extends the first and last of them. */
function fillElevationGap(gap: RoutePoint[], before?: RoutePoint, after?: RoutePoint) {
  const startM = before?.elevationM ?? after?.elevationM ?? 0;
  const riseM = (after?.elevationM ?? startM) - startM;
  const grade = before && after ? riseM / (after.distanceM - before.distanceM) : 0;
  for (const point of gap) {
    point.elevationM = startM + grade * (point.distanceM - (before?.distanceM ?? 0));
  }
}

/**
 * Gives each point its distance from the start in whole metres, and an elevation if any point has
 * one. A point that adds no whole metre is left out, so that the distances strictly ascend.
 */
export function* measureTrack(trackPoints: readonly TrackPoint[]): IncrementalTask<RoutePoint[]> {
  // Some planners write 0 at every point when they have no elevation.
  const hasElevation = trackPoints.some(
    ({ elevationM }) => elevationM !== null && elevationM !== 0,
  );
  const points: RoutePoint[] = [];
  let exactDistanceM = 0;
  let distanceM = -1;
  let previous: TrackPoint | undefined;
  let lastWithElevation: RoutePoint | undefined;
  const gap: RoutePoint[] = [];
  let visitedCount = 0;

  for (const trackPoint of trackPoints) {
    if (++visitedCount % POINTS_PER_STEP === 0) yield;
    exactDistanceM += computeDistanceM(previous ?? trackPoint, trackPoint);
    previous = trackPoint;
    if (exactDistanceM < distanceM + 0.5) continue;

    distanceM = Math.round(exactDistanceM);
    const elevationM = hasElevation ? trackPoint.elevationM : null;
    const point = { lat: trackPoint.lat, lon: trackPoint.lon, elevationM, distanceM };
    points.push(point);
    if (elevationM === null) {
      gap.push(point);
    } else {
      if (gap.length > 0) fillElevationGap(gap.splice(0), lastWithElevation, point);
      lastWithElevation = point;
    }
  }
  if (lastWithElevation) fillElevationGap(gap, lastWithElevation);
  return points;
}
