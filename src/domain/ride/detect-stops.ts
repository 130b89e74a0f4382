import type { IncrementalTask } from '../incremental-task';
import type { TimedPoint } from './timed-points';
import { computeDistanceM } from '../route/geodesy';

const MIN_STOP_DURATION_S = 60;
const STOP_RADIUS_M = 25;
const MIN_MOVING_SPEED_MS = 1;
const SKIPPED_POINT_COUNT = 25;
const SEARCHES_PER_STEP = 500;

export interface StopInterval {
  arrival: TimedPoint;
  departure: TimedPoint;
}

/** Whether the track closes in on `target` at a moving speed between two adjacent points. */
function isApproaching(from: TimedPoint, to: TimedPoint | undefined, target: TimedPoint) {
  if (!to) return false;
  const progressM = computeDistanceM(from, target) - computeDistanceM(to, target);
  return progressM >= MIN_MOVING_SPEED_MS * Math.abs(to.elapsedTimeS - from.elapsedTimeS);
}

function isStationary(point: TimedPoint, previous: TimedPoint, arrival: TimedPoint) {
  const intervalS = point.elapsedTimeS - previous.elapsedTimeS;
  return (
    point.distanceM - previous.distanceM < MIN_MOVING_SPEED_MS * intervalS ||
    // The distance along the track is an upper bound that saves most of the trigonometry.
    point.distanceM - arrival.distanceM <= STOP_RADIUS_M ||
    computeDistanceM(arrival, point) <= STOP_RADIUS_M
  );
}

const isLongEnough = (arrival: TimedPoint, departure: TimedPoint) =>
  departure.elapsedTimeS - arrival.elapsedTimeS > MIN_STOP_DURATION_S;

/** The stop that begins at `arrivalIndex`. Riding into and out of its radius is not part of it. */
function findStopAt(points: readonly TimedPoint[], arrivalIndex: number): StopInterval | null {
  const arrival = points[arrivalIndex];
  if (!arrival) return null;

  let index = arrivalIndex;
  let departure = arrival;
  let next = points[index + 1];
  while (next && isStationary(next, departure, arrival)) {
    departure = next;
    next = points[++index + 1];
  }
  while (isLongEnough(arrival, departure) && isApproaching(departure, points[index - 1], arrival)) {
    departure = points[--index] ?? arrival;
  }
  if (!isLongEnough(arrival, departure)) return null;
  return isApproaching(arrival, points[arrivalIndex + 1], departure)
    ? null
    : { arrival, departure };
}

/** GPS drift can leave the radius for a moment, which would split one stop into several. */
const isSameStop = (first: StopInterval, second: StopInterval) =>
  !isLongEnough(first.departure, second.arrival) &&
  computeDistanceM(first.departure, second.arrival) <= 2 * STOP_RADIUS_M;

/** A stop that began in the skipped points would last through the next ones, which are ridden. */
function canSkipPoints(points: readonly TimedPoint[], index: number): boolean {
  const first = points[index];
  const from = points[index + SKIPPED_POINT_COUNT];
  const to = points[index + 2 * SKIPPED_POINT_COUNT];
  if (!first || !from || !to || isLongEnough(first, to)) return false;
  const walkingDistanceM = MIN_MOVING_SPEED_MS * (to.elapsedTimeS - from.elapsedTimeS);
  return computeDistanceM(from, to) > 2 * STOP_RADIUS_M + walkingDistanceM;
}

/** A gap left by auto-pause needs no special case: it is one long interval under 1 m/s. */
export function* detectStops(points: readonly TimedPoint[]): IncrementalTask<StopInterval[]> {
  const stops: StopInterval[] = [];
  let previous: StopInterval | undefined;
  let searchCount = 0;
  let index = 0;
  while (index < points.length) {
    if (++searchCount % SEARCHES_PER_STEP === 0) yield;
    while (canSkipPoints(points, index)) index += SKIPPED_POINT_COUNT;
    const stop = findStopAt(points, index);
    index = stop ? points.indexOf(stop.departure, index) : index + 1;
    if (!stop) continue;

    if (previous && isSameStop(previous, stop)) {
      previous.departure = stop.departure;
    } else {
      stops.push(stop);
      previous = stop;
    }
  }
  return stops;
}
