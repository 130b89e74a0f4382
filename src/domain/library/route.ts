import type { LibraryRecord, PlatformSummary } from './library-record';
import type { PlannedStop } from '../pacing/planned-stop';
import type { RouteShape } from '../route/route-geometry';

export interface ForecastFile {
  fileId: string;
  /** When the server fetched the oldest part of the forecast from the provider. */
  fetchedAt: number;
  /** When the phone received it. */
  receivedAt: number;
}

/** A route as lists show it. Its points and its forecast are in files. */
export interface Route extends LibraryRecord {
  distanceM: number;
  ascentM: number | null;
  /** Null until the track of a platform route is first downloaded, as is `timeZone`. */
  loop: RouteShape | null;
  timeZone: string | null;
  /** An encoded polyline; see `decodeOutline`. */
  outline: string;
  /** The platform's name for the route at the last sync. It differs from `name` after a rename. */
  externalName: string | null;
  createdAt: number;
  lastUsedAt: number;
  /** The ride to replay, or null for physics pacing. */
  pacingRideId: string | null;
  plannedStops: PlannedStop[];
  isReversed: boolean;
  forecast: ForecastFile | null;
}

export type RouteChanges = Partial<
  Pick<Route, 'name' | 'lastUsedAt' | 'pacingRideId' | 'plannedStops' | 'isReversed'>
>;

export type PlatformRouteSummary = PlatformSummary &
  Pick<Route, 'distanceM' | 'ascentM' | 'outline' | 'createdAt'>;
