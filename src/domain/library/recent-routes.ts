import type { Route } from './route';

/** Bounds the forecasts that are fetched and scored unasked. */
const MAX_RECENT_ROUTE_COUNT = 50;

/** `routes` is ordered by last use. A route without a downloaded track cannot have a forecast. */
export function selectRecentRoutes(routes: Route[]): Route[] {
  return routes.filter((route) => route.track !== null).slice(0, MAX_RECENT_ROUTE_COUNT);
}
