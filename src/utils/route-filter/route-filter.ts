import type { RecordSource } from '@/domain/library/library-record';
import type { Route } from '@/domain/library/route';
import type { Units } from '@/domain/units/units';

import { formatDistance } from '../units/format-measurement';

export interface RouteFilter {
  /** Empty means every source. */
  sources: RecordSource[];
  minDistanceM: number | null;
  maxDistanceM: number | null;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = {
  sources: [],
  minDistanceM: null,
  maxDistanceM: null,
};

export function matchesRouteFilter(
  { source, distanceM }: Pick<Route, 'source' | 'distanceM'>,
  { sources, minDistanceM, maxDistanceM }: RouteFilter,
  units: Units,
): boolean {
  // A route of 40.3 km is shown as "40 km", so a limit of 40 km includes it.
  const isShownAs = (limitM: number) =>
    formatDistance(distanceM, units) === formatDistance(limitM, units);
  return (
    (sources.length === 0 || sources.includes(source)) &&
    (minDistanceM === null || distanceM >= minDistanceM || isShownAs(minDistanceM)) &&
    (maxDistanceM === null || distanceM <= maxDistanceM || isShownAs(maxDistanceM))
  );
}

/** Null when `filter` does not limit the distance. */
export function describeDistanceRange(
  { minDistanceM, maxDistanceM }: RouteFilter,
  units: Units,
): string | null {
  const min = minDistanceM === null ? null : formatDistance(minDistanceM, units);
  if (maxDistanceM === null) return min === null ? null : `From ${min}`;
  const max = formatDistance(maxDistanceM, units);
  return min === null ? `Up to ${max}` : `${min} to ${max}`;
}
