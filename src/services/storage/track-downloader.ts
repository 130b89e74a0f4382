import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';
import type { Recording } from '@/domain/ride/recording';
import type { RouteGeometry } from '@/domain/route/route-geometry';

/**
 * Fetches the track of a platform record that was never downloaded, has expired or was evicted.
 * Null means that the platform no longer has it.
 */
export interface TrackDownloader {
  downloadRouteGeometry: (route: Route) => Promise<RouteGeometry | null>;
  downloadRecording: (ride: Ride) => Promise<Recording | null>;
}
