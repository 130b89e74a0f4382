import { RouteImportError } from './route-import-error';

export const MAX_ROUTE_DISTANCE_M = 2_000_000;

export function assertDistanceWithinLimit(distanceM: number): void {
  if (distanceM > MAX_ROUTE_DISTANCE_M) {
    throw new RouteImportError(
      'route-too-long',
      `distanceM ${distanceM} exceeds the limit of ${MAX_ROUTE_DISTANCE_M}.`,
    );
  }
}
