import { keyBy, sumBy } from 'es-toolkit';

import { getLocationKey, listSamplePoints } from './forecast-locations';
import type { LocationForecast, RouteForecast } from './route-forecast';
import type { Segment } from '../route/route-geometry';
import { SEGMENT_LENGTH_M } from '../route/segments';

/** The segments from `segmentIndex` up to that of the next assignment read `forecast`. */
interface LocationAssignment {
  segmentIndex: number;
  forecast: LocationForecast | null;
}

/**
 * Gives each segment, in the direction ridden, its nearest location along the route. The locations
 * are always those of the saved direction, so that both directions share one forecast.
 */
export function assignLocations(
  savedSegments: Segment[],
  forecast: RouteForecast | null,
  isReversed: boolean,
): LocationAssignment[] {
  const forecastsByKey = keyBy(forecast?.locations ?? [], getLocationKey);
  const routeDistanceM = sumBy(savedSegments, ({ lengthM }) => lengthM);
  const savedPoints = listSamplePoints(savedSegments);
  const points = isReversed
    ? savedPoints
        .toReversed()
        .map((point) => ({ ...point, distanceM: routeDistanceM - point.distanceM }))
    : savedPoints;

  return points.map((point, index) => {
    const previous = points[index - 1];
    const midpointM = previous ? (previous.distanceM + point.distanceM) / 2 : 0;
    return {
      segmentIndex: Math.ceil(midpointM / SEGMENT_LENGTH_M),
      forecast: forecastsByKey[getLocationKey(point)] ?? null,
    };
  });
}
