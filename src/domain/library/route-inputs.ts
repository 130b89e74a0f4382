import type { PassageInputs } from '../pacing/prepared-route';

export interface StoredRouteInputs extends PassageInputs {
  /** The chosen ride is deleted, expired, not downloaded or no longer matches, so physics applies. */
  isPacingRideUnavailable: boolean;
}
