import { type IncrementalTask } from '../incremental-task';
import { createElevationSmoother } from './elevation';
import { computeBearingDeg } from './geodesy';
import { getPointAtDistance } from './point-at-distance';
import type { RouteGeometry, Segment } from './route-geometry';

export const SEGMENT_LENGTH_M = 100;
const GRADE_WINDOW_M = 500;
const SEGMENTS_PER_STEP = 500;

export function* buildSegments({ points, distanceM }: RouteGeometry): IncrementalTask<Segment[]> {
  const getSmoothedElevationM = createElevationSmoother(points, GRADE_WINDOW_M);
  const segments: Segment[] = [];
  let start = getPointAtDistance(points, 0);
  let smoothedStartM = getSmoothedElevationM(0);

  while (start.distanceM < distanceM) {
    const end = getPointAtDistance(points, Math.min(start.distanceM + SEGMENT_LENGTH_M, distanceM));
    const smoothedEndM = getSmoothedElevationM(end.distanceM);
    const lengthM = end.distanceM - start.distanceM;
    segments.push({
      lat: start.lat,
      lon: start.lon,
      startDistanceM: start.distanceM,
      lengthM,
      bearingDeg: computeBearingDeg(start, end),
      grade: (smoothedEndM - smoothedStartM) / lengthM,
      elevationM: start.elevationM,
    });
    start = end;
    smoothedStartM = smoothedEndM;
    if (segments.length % SEGMENTS_PER_STEP === 0) yield;
  }
  return segments;
}
