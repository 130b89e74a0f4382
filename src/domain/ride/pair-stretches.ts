import type { IncrementalTask } from '../incremental-task';
import { computeAdvanceM, type IndexedRoute, locateOnRoute } from './indexed-route';
import type { Recording } from './recording';
import { interpolatePosition } from '../route/geodesy';
import { PROXIMITY_RADIUS_M } from '../route/line-index';
import { findEdgeAtDistance } from '../route/point-at-distance';

const STRETCH_LENGTH_M = 100;
/** Shorter stretches on a very short ride keep each of them a small part of the whole. */
const MIN_STRETCH_COUNT = 20;
const STRETCHES_PER_STEP = 100;

/** A stretch of a ride, and a stretch of the route that runs beside it in the same direction. */
export interface StretchPair {
  rideStartM: number;
  rideLengthM: number;
  movingTimeS: number;
  routeStartM: number;
  /** On a loop, the stretch can continue past the finish into the start. */
  routeLengthM: number;
}

interface Boundary {
  rideDistanceM: number;
  movingTimeS: number;
  routeDistancesM: number[];
}

function locateBoundary(route: IndexedRoute, recording: Recording, distanceM: number): Boundary {
  const { start, end, fraction } = findEdgeAtDistance(recording.samples, distanceM);
  return {
    rideDistanceM: distanceM,
    movingTimeS: start.movingTimeS + (end.movingTimeS - start.movingTimeS) * fraction,
    routeDistancesM: locateOnRoute(route, interpolatePosition(start, end, fraction)),
  };
}

/** For each pass of the route by `start`, the route stretch to `end` with the closest length. */
function listPairs(route: IndexedRoute, start: Boundary, end: Boundary): StretchPair[] {
  const rideStartM = start.rideDistanceM;
  const rideLengthM = end.rideDistanceM - rideStartM;
  const movingTimeS = end.movingTimeS - start.movingTimeS;
  const pairs: StretchPair[] = [];
  for (const routeStartM of start.routeDistancesM) {
    let routeLengthM = Infinity;
    for (const routeEndM of end.routeDistancesM) {
      const advanceM = computeAdvanceM(route, routeStartM, routeEndM);
      const isCloser = Math.abs(advanceM - rideLengthM) < Math.abs(routeLengthM - rideLengthM);
      if (advanceM > 0 && isCloser) routeLengthM = advanceM;
    }
    // A longer route stretch leaves the radius of the ride, which took a shortcut.
    if (routeLengthM <= rideLengthM + 2 * PROXIMITY_RADIUS_M) {
      pairs.push({ rideStartM, rideLengthM, movingTimeS, routeStartM, routeLengthM });
    }
  }
  return pairs;
}

/** Cuts the ride into equal stretches and lists the possible pairs of each, in ride order. */
export function* pairStretches(
  route: IndexedRoute,
  recording: Recording,
): IncrementalTask<StretchPair[][]> {
  const { distanceM } = recording;
  const stretchCount = Math.max(MIN_STRETCH_COUNT, Math.round(distanceM / STRETCH_LENGTH_M));
  const pairsByStretch: StretchPair[][] = [];
  let start = locateBoundary(route, recording, 0);
  for (let index = 1; index <= stretchCount; index++) {
    if (index % STRETCHES_PER_STEP === 0) yield;
    const end = locateBoundary(route, recording, Math.round((distanceM * index) / stretchCount));
    pairsByStretch.push(listPairs(route, start, end));
    start = end;
  }
  return pairsByStretch;
}
