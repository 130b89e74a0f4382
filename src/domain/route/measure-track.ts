import type { IncrementalTask } from '../incremental-task';
import { computeDistanceM } from './geodesy';
import type { RoutePoint, TrackPoint } from './route-geometry';

/** Closer points are within the error of GPS, and only cost time in every later pass. */
const MIN_SPACING_M = 10;
const POINTS_PER_STEP = 2000;

/**
 * Gives each point its distance from the start in whole metres, strictly ascending. A point within
 * `MIN_SPACING_M` of the previous one is merged into it, but still counts towards the distance.
 */
export function* measureTrack(trackPoints: readonly TrackPoint[]): IncrementalTask<RoutePoint[]> {
  const points: RoutePoint[] = [];
  let previousTrackPoint: TrackPoint | undefined;
  let point: RoutePoint | undefined;
  let exactDistanceM = 0;
  let visitedCount = 0;

  for (const trackPoint of trackPoints) {
    if (++visitedCount % POINTS_PER_STEP === 0) yield;
    exactDistanceM += computeDistanceM(previousTrackPoint ?? trackPoint, trackPoint);
    previousTrackPoint = trackPoint;

    const distanceM = Math.round(exactDistanceM);
    const minSpacingM = visitedCount < trackPoints.length ? MIN_SPACING_M : 1;
    if (point && distanceM - point.distanceM < minSpacingM) {
      point.elevationM ??= trackPoint.elevationM;
    } else {
      const { lat, lon, elevationM } = trackPoint;
      point = { lat, lon, elevationM, distanceM };
      points.push(point);
    }
  }
  return points;
}
