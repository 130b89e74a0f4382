import type { IncrementalTask } from '../incremental-task';
import { computeDistanceM, METRES_PER_DEGREE } from '../route/geodesy';
import type { TrackPoint } from '../route/route-geometry';

const MIN_JUMP_DISTANCE_M = 1000;
const MIN_JUMP_SQUARED_DEGREES = (MIN_JUMP_DISTANCE_M / METRES_PER_DEGREE) ** 2;
/** Faster than a train, so a transfer with the device paused is not a jump. */
const MIN_JUMP_SPEED_MS = 100;
const MAX_SPIKE_DURATION_S = 30;
const POINTS_PER_STEP = 20_000;

/** Infinite if either time is unknown. */
function computeIntervalS(from: TrackPoint | undefined, to: TrackPoint | undefined): number {
  return Math.abs((to?.time ?? Infinity) - (from?.time ?? -Infinity)) / 1000;
}

function isJump(from: TrackPoint | undefined, to: TrackPoint | undefined): boolean {
  if (!from || !to) return false;
  const latSpan = to.lat - from.lat;
  const lonSpan = to.lon - from.lon;
  // The span in degrees is an upper bound that saves most of the trigonometry.
  if (latSpan * latSpan + lonSpan * lonSpan < MIN_JUMP_SQUARED_DEGREES) return false;

  const reachableDistanceM = MIN_JUMP_SPEED_MS * computeIntervalS(from, to);
  return computeDistanceM(from, to) > Math.max(MIN_JUMP_DISTANCE_M, reachableDistanceM);
}

/**
 * A spike is a short run of points between impossible jumps, without which the track is continuous:
 * a GPS error, or the last known position that a device records before its first fix.
 */
export function* removePositionSpikes(points: TrackPoint[]): IncrementalTask<TrackPoint[]> {
  const runStartIndexes = [0];
  for (let index = 1; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    if (isJump(points[index - 1], points[index])) runStartIndexes.push(index);
  }
  if (runStartIndexes.length === 1) return points;

  return runStartIndexes.flatMap((startIndex, runIndex) => {
    const endIndex = runStartIndexes[runIndex + 1] ?? points.length;
    const isSpike =
      computeIntervalS(points[startIndex], points[endIndex - 1]) <= MAX_SPIKE_DURATION_S &&
      !isJump(points[startIndex - 1], points[endIndex]);
    return isSpike ? [] : points.slice(startIndex, endIndex);
  });
}
