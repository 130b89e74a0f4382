import type { TrackPoint } from '../route/route-geometry';

// Every road lies between these, and the values that files use for "unknown" (-32768) do not.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** Null if the position is out of range or NaN. */
export function createTrackPoint(lat: number, lon: number): TrackPoint | null {
  const isInRange = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  // Some devices record 0, 0 until they have a satellite fix.
  if (!isInRange || (lat === 0 && lon === 0)) return null;
  return { lat, lon, elevationM: null, time: null };
}

/** Null if `elevationM` is out of range or NaN. */
export function validateElevation(elevationM: number): number | null {
  return elevationM > MIN_ELEVATION_M && elevationM < MAX_ELEVATION_M ? elevationM : null;
}
