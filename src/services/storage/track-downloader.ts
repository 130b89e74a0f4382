import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';
import type { Recording } from '@/domain/ride/recording';
import type { RouteGeometry } from '@/domain/route/route-geometry';

/** Fetches the track of a platform record that was never downloaded, has expired or was evicted. */
export interface TrackDownloader {
  downloadRouteGeometry: (route: Route) => Promise<RouteGeometry>;
  downloadRecording: (ride: Ride) => Promise<Recording>;
}
