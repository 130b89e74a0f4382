import type { IncrementalTask } from '../incremental-task';
import { computeDistanceM } from './geodesy';
import type { RoutePoint, TrackPoint } from './route-geometry';

const POINTS_PER_STEP = 2000;

/**
 * Gives each point its distance from the start in whole metres. Points at the same distance are
 * merged, so that the distances strictly ascend.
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

    const { lat, lon, elevationM } = trackPoint;
    const distanceM = Math.round(exactDistanceM);
    if (point?.distanceM === distanceM) {
      point.elevationM ??= elevationM;
    } else {
      point = { lat, lon, elevationM, distanceM };
      points.push(point);
    }
  }
  return points;
}
