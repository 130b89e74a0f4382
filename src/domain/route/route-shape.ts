import type { IncrementalTask } from '../incremental-task';
import { computeBearingDeg, computeDistanceM, interpolatePosition, wrapAngleDeg } from './geodesy';
import { buildLineIndex, findLinePassages } from './line-index';
import { findEdgeAtDistance, getPointAtDistance } from './point-at-distance';
import type { RoutePoint, RouteShape } from './route-geometry';

const MAX_CLOSING_GAP_M = 1000;
const MAX_CLOSING_GAP_RATIO = 0.05;
const MIN_RETRACED_RATIO = 0.8;
const RETRACE_SAMPLE_COUNT = 200;

/** The share of the second half that runs along the first half in the opposite direction. */
function* computeRetracedRatio(
  points: readonly RoutePoint[],
  halfDistanceM: number,
): IncrementalTask<number> {
  const firstHalfIndex = yield* buildLineIndex([
    ...points.filter((point) => point.distanceM < halfDistanceM),
    getPointAtDistance(points, halfDistanceM),
  ]);
  let retracedCount = 0;
  for (let index = 0; index < RETRACE_SAMPLE_COUNT; index++) {
    const distanceM = halfDistanceM * (1 + (index + 0.5) / RETRACE_SAMPLE_COUNT);
    const { start, end, fraction } = findEdgeAtDistance(points, distanceM);
    const bearingDeg = computeBearingDeg(start, end);
    const passages = findLinePassages(firstHalfIndex, interpolatePosition(start, end, fraction));
    if (passages.some((passage) => Math.abs(wrapAngleDeg(passage.bearingDeg - bearingDeg)) > 90)) {
      retracedCount++;
    }
    yield;
  }
  return retracedCount / RETRACE_SAMPLE_COUNT;
}

export function* detectRouteShape(
  points: readonly RoutePoint[],
  distanceM: number,
): IncrementalTask<RouteShape> {
  const gapM = computeDistanceM(
    getPointAtDistance(points, 0),
    getPointAtDistance(points, distanceM),
  );
  if (gapM > Math.min(MAX_CLOSING_GAP_M, distanceM * MAX_CLOSING_GAP_RATIO)) return 'oneway';

  const retracedRatio = yield* computeRetracedRatio(points, distanceM / 2);
  return retracedRatio >= MIN_RETRACED_RATIO ? 'outback' : 'loop';
}
