import { millisecondsInWeek } from 'date-fns/constants';

import type { IncrementalTask } from '../incremental-task';
import { computeDistanceM } from '../route/geodesy';
import type { MeasuredPosition, TrackPoint } from '../route/route-geometry';

/** Stop detection needs no finer resolution, and its cost grows with the points per second. */
const MIN_INTERVAL_S = 0.5;
/** A tour can have rest days. A longer interval is a device clock that was corrected. */
const MAX_INTERVAL_MILLISECONDS = millisecondsInWeek;
const POINTS_PER_STEP = 2000;

export interface TimedPoint extends MeasuredPosition {
  elevationM: number | null;
  time: number;
  /** Time since the first point, strictly ascending. */
  elapsedTimeS: number;
}

/** One wrong timestamp between two that agree with each other would otherwise read as a stop. */
function isOutOfSequence(time: number, previousTime: number, nextTime: number): boolean {
  return previousTime <= nextTime && (time < previousTime || time > nextTime);
}

/** The points that have a time. An interval that runs backwards or exceeds a week counts as 0 s. */
export function* listTimedPoints(points: readonly TrackPoint[]): IncrementalTask<TimedPoint[]> {
  const timedPoints: TimedPoint[] = [];
  let previous: TimedPoint | undefined;
  let previousTime: number | undefined;
  let elapsedMilliseconds = 0;
  let visitedCount = 0;

  for (const point of points) {
    if (++visitedCount % POINTS_PER_STEP === 0) yield;
    const { lat, lon, elevationM, time } = point;
    if (time === null) continue;
    if (isOutOfSequence(time, previousTime ?? time, points[visitedCount]?.time ?? time)) continue;

    const intervalMilliseconds = time - (previousTime ?? time);
    previousTime = time;
    if (intervalMilliseconds > 0 && intervalMilliseconds <= MAX_INTERVAL_MILLISECONDS)
      elapsedMilliseconds += intervalMilliseconds;
    const elapsedTimeS = elapsedMilliseconds / 1000;
    if (previous && elapsedTimeS - previous.elapsedTimeS < MIN_INTERVAL_S) continue;

    const distanceM = previous ? previous.distanceM + computeDistanceM(previous, point) : 0;
    previous = { lat, lon, elevationM, distanceM, time, elapsedTimeS };
    timedPoints.push(previous);
  }
  return timedPoints;
}
