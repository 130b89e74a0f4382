import type { IncrementalTask } from '../incremental-task';
import type { TimedPoint } from './timed-points';
import { computeDistanceM } from '../route/geodesy';

const MIN_STOP_DURATION_S = 60;
const STOP_RADIUS_M = 25;
const MIN_MOVING_SPEED_MS = 1;
const POINTS_PER_STEP = 500;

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

/** A gap left by auto-pause needs no special case: it is one long interval under 1 m/s. */
export function* detectStops(points: readonly TimedPoint[]): IncrementalTask<StopInterval[]> {
  const stops: StopInterval[] = [];
  let previous: StopInterval | undefined;
  let departureIndex = 0;
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    const stop = index < departureIndex ? null : findStopAt(points, index);
    if (!stop) continue;

    departureIndex = points.indexOf(stop.departure, index);
    if (previous && isSameStop(previous, stop)) {
      previous.departure = stop.departure;
    } else {
      stops.push(stop);
      previous = stop;
    }
  }
  return stops;
}
