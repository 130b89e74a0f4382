import type { IncrementalTask } from '../incremental-task';
import { findEdgeAtDistance, getPointAtDistance } from './point-at-distance';
import type { RoutePoint } from './route-geometry';

const ASCENT_WINDOW_M = 100;
const ASCENT_SAMPLE_SPACING_M = 50;
const ASCENT_HYSTERESIS_M = 1;
const SAMPLES_PER_STEP = 1000;

/**
 * Returns a function from a distance to the mean elevation of the `windowM` centred on it. The
 * window narrows towards each end of the route, so that a steady climb keeps its grade there.
 */
export function createElevationSmoother(
  points: readonly RoutePoint[],
  windowM: number,
): (distanceM: number) => number {
  const routeDistanceM = points.at(-1)?.distanceM ?? 0;
  let area = 0;
  // The area under the profile up to each point, by the trapezoidal rule.
  const areas = points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const meanElevationM = ((previous.elevationM ?? 0) + (point.elevationM ?? 0)) / 2;
    area += meanElevationM * (point.distanceM - previous.distanceM);
    return area;
  });

  function computeAreaUpTo(distanceM: number) {
    const { start, end, startIndex, fraction } = findEdgeAtDistance(points, distanceM);
    const startM = start.elevationM ?? 0;
    const meanElevationM = startM + (((end.elevationM ?? 0) - startM) * fraction) / 2;
    return (areas[startIndex] ?? 0) + meanElevationM * (distanceM - start.distanceM);
  }

  return (distanceM) => {
    const radiusM = Math.min(windowM / 2, distanceM, routeDistanceM - distanceM);
    if (radiusM <= 0) return getPointAtDistance(points, distanceM).elevationM ?? 0;
    const windowArea = computeAreaUpTo(distanceM + radiusM) - computeAreaUpTo(distanceM - radiusM);
    return windowArea / (2 * radiusM);
  };
}

/** Smoothing and hysteresis keep altimeter noise out of the sum. Null without elevation. */
export function* computeAscentM(points: readonly RoutePoint[]): IncrementalTask<number | null> {
  const end = points.at(-1);
  if (typeof end?.elevationM !== 'number') return null;

  const getElevationM = createElevationSmoother(points, ASCENT_WINDOW_M);
  const sampleCount = Math.ceil(end.distanceM / ASCENT_SAMPLE_SPACING_M);
  let referenceM = getElevationM(0);
  let ascentM = 0;
  for (let index = 1; index <= sampleCount; index++) {
    if (index % SAMPLES_PER_STEP === 1) yield;
    const riseM = getElevationM(index * ASCENT_SAMPLE_SPACING_M) - referenceM;
    if (Math.abs(riseM) < ASCENT_HYSTERESIS_M) continue;
    referenceM += riseM;
    if (riseM > 0) ascentM += riseM;
  }
  return Math.round(ascentM);
}
