import { secondsInMinute } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit';

import { computeSpeedMs, createPaceModel } from '../pacing/pace-model';
import { DEFAULT_RIDER_PROFILE } from '../pacing/rider-profile';
import type { MeasuredPosition, Position, Segment } from '../route/route-geometry';

const MAX_SPACING_M = 5000;
const MAX_SPACING_S = 15 * secondsInMinute;
const GRID_CELLS_PER_DEGREE = 50;
/** Not the rider's own profile, so that editing it never needs another forecast. */
const SLOW_RIDER = createPaceModel({ ...DEFAULT_RIDER_PROFILE, flatSpeedKmh: 22 });

function snapToGrid(angleDeg: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(angleDeg * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE + 0;
}

export function getLocationKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

/** The grid points at which a route reads the weather, in travel order. */
export function listSamplePoints(segments: Segment[]): MeasuredPosition[] {
  const points: MeasuredPosition[] = [];
  let spacingM = Infinity;
  let spacingS = Infinity;
  for (const segment of segments) {
    const { lat, lon, startDistanceM, lengthM, grade } = segment;
    const durationS = lengthM / computeSpeedMs(SLOW_RIDER, grade, 0);
    spacingM += lengthM;
    spacingS += durationS;
    if (spacingM > MAX_SPACING_M || spacingS > MAX_SPACING_S || segment === segments.at(-1)) {
      points.push({ lat: snapToGrid(lat), lon: snapToGrid(lon), distanceM: startDistanceM });
      spacingM = lengthM;
      spacingS = durationS;
    }
  }
  return points;
}

/** Unique and sorted by position, so that the server cannot rebuild the track from their order. */
export function listForecastLocations(segments: Segment[]): Position[] {
  return uniqBy(listSamplePoints(segments), getLocationKey)
    .map(({ lat, lon }) => ({ lat, lon }))
    .sort((first, second) => first.lat - second.lat || first.lon - second.lon);
}
