import type { Position } from './route-geometry';

/** The mean radius of the WGS84 ellipsoid. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The equivalent angle between -180° and 180°. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Position, to: Position): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const latSine = Math.sin((toLatRad - fromLatRad) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine + Math.cos(fromLatRad) * Math.cos(toLatRad) * lonSine * lonSine;
  // Rounding can push the haversine of antipodal positions above 1.
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** Initial great-circle bearing, clockwise from north, from 0° up to 360°. */
export function computeBearingDeg(from: Position, to: Position): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonSpanRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.cos(toLatRad) * Math.sin(lonSpanRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonSpanRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position at `fraction` of the great circle between two positions (spherical interpolation). */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const angleRad = computeDistanceM(from, to) / EARTH_RADIUS_M;
  if (fraction === 0 || angleRad < Number.EPSILON) return { lat: from.lat, lon: from.lon };
  if (fraction === 1) return { lat: to.lat, lon: to.lon };

  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonSpanRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const fromWeight = Math.sin((1 - fraction) * angleRad);
  const toWeight = Math.sin(fraction * angleRad);
  // The x axis points at the meridian of `from`.
  const x =
    fromWeight * Math.cos(fromLatRad) + toWeight * Math.cos(toLatRad) * Math.cos(lonSpanRad);
  const y = toWeight * Math.cos(toLatRad) * Math.sin(lonSpanRad);
  const z = fromWeight * Math.sin(fromLatRad) + toWeight * Math.sin(toLatRad);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: wrapAngleDeg(from.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}
