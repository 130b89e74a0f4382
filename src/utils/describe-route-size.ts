import type { Route } from '@/domain/library/route';
import type { Units } from '@/domain/units/units';

import { joinDetails } from './join-details';
import { formatDistance, formatElevation } from './units/format-measurement';

/** "52 km · 480 m up", or the distance alone for a route without elevation. */
export function describeRouteSize({ distanceM, ascentM }: Route, units: Units): string {
  return joinDetails([
    formatDistance(distanceM, units),
    ascentM !== null && `${formatElevation(ascentM, units)} up`,
  ]);
}
