import { computeBearingDeg, computeDistanceM, RADIANS_PER_DEGREE } from './geodesy';
import type { Position } from './route-geometry';

export interface PlanePoint {
  x: number;
  y: number;
}

/**
 * Metres east (`x`) and north (`y`) of `origin`, by the azimuthal equidistant projection, which has
 * no discontinuity at the date line or the poles.
 */
export function projectToPlane(position: Position, origin: Position): PlanePoint {
  const distanceM = computeDistanceM(origin, position);
  const bearingRad = computeBearingDeg(origin, position) * RADIANS_PER_DEGREE;
  return { x: distanceM * Math.sin(bearingRad), y: distanceM * Math.cos(bearingRad) };
}
