import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

import type { IncrementalTask } from '../incremental-task';
import { computeAdvanceM, type IndexedRoute, locateOnRoute } from './indexed-route';
import type { Recording } from './recording';
import { computeDistanceM, interpolatePosition } from '../route/geodesy';
import { PROXIMITY_RADIUS_M } from '../route/line-index';
import { findEdgeAtDistance, getPositionAtDistance } from '../route/point-at-distance';

const STRETCH_LENGTH_M = 100;
/** Shorter stretches on a very short ride keep each of them a small part of the whole. */
const MIN_STRETCH_COUNT = 20;
/** A longer route stretch is a part that the ride cut off, unless it is GPS drift. */
const MAX_ROUTE_STRETCH_LENGTH_M = STRETCH_LENGTH_M + 2 * PROXIMITY_RADIUS_M;
const DRIFT_PROBE_FRACTIONS = [0.25, 0.5, 0.75];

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

/** A route saved from a recording can gain kilometres of GPS drift without leaving a stop. */
function isDrift({ points, distanceM }: IndexedRoute, startM: number, lengthM: number): boolean {
  const start = getPositionAtDistance(points, startM);
  return DRIFT_PROBE_FRACTIONS.every((fraction) => {
    const probe = getPositionAtDistance(points, (startM + fraction * lengthM) % distanceM);
    return computeDistanceM(start, probe) <= PROXIMITY_RADIUS_M;
  });
}

/** The advance to one of the ascending `endsM` that is closest to `targetM`, forward if any is. */
function findClosestAdvanceM(
  route: IndexedRoute,
  startM: number,
  endsM: readonly number[],
  targetM: number,
): number {
  const targetEndM = route.isLoop ? (startM + targetM) % route.distanceM : startM + targetM;
  const index = sortedLastIndex(endsM, targetEndM);
  const shorterM = computeAdvanceM(route, startM, endsM.at(index - 1) ?? startM);
  const longerM = computeAdvanceM(route, startM, endsM[index % endsM.length] ?? startM);
  if (shorterM <= 0) return longerM;
  return Math.abs(shorterM - targetM) <= Math.abs(longerM - targetM) ? shorterM : longerM;
}

/** For each pass of the route by `start`, the route stretch to `end` with the closest length. */
function listPairs(route: IndexedRoute, start: Boundary, end: Boundary): StretchPair[] {
  const rideStartM = start.rideDistanceM;
  const rideLengthM = end.rideDistanceM - rideStartM;
  const movingTimeS = end.movingTimeS - start.movingTimeS;
  const pairs: StretchPair[] = [];
  for (const routeStartM of start.routeDistancesM) {
    const routeLengthM = findClosestAdvanceM(route, routeStartM, end.routeDistancesM, rideLengthM);
    if (routeLengthM <= 0) continue;
    if (routeLengthM <= MAX_ROUTE_STRETCH_LENGTH_M || isDrift(route, routeStartM, routeLengthM)) {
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
    yield;
    const end = locateBoundary(route, recording, Math.round((distanceM * index) / stretchCount));
    pairsByStretch.push(listPairs(route, start, end));
    start = end;
  }
  return pairsByStretch;
}
