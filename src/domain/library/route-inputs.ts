import type { RouteForecast } from '../forecast/route-forecast';
import type { RouteInputs } from '../pacing/prepared-route';

/** What the phone holds for a route. With a forecast, it is the input of `prepareRoute`. */
export interface StoredRouteInputs extends Omit<RouteInputs, 'forecast'> {
  forecast: RouteForecast | null;
  /** The chosen ride is deleted, expired, not downloaded or no longer matches, so physics applies. */
  isPacingRideUnavailable: boolean;
}
