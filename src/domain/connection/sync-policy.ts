import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';

import { type Connection, isAuthorized } from './connection';
import { isExpired, type PlatformSource } from '../library/library-record';
import type { Route } from '../library/route';
import { MAX_ROUTE_DISTANCE_M } from '../route/distance-limit';

export const STRAVA_RETENTION_DAYS = 7;

/** The newest rides that a sync lists. Android limits the store that holds them to 6 MB. */
export const MAX_SYNCED_RIDE_COUNT = 3000;

/**
 * Strava's quota is shared by all riders, and its deletions must show within 48 hours: at 36, a
 * rider who opens the app daily syncs every second day.
 */
const SYNC_INTERVAL_HOURS = { activity: 36, planner: 1 };

/** Ride with GPS names a route's sport only beside its track, so more of those are downloaded. */
const PREFETCHED_ROUTE_COUNTS = { activity: 10, planner: 100 };

const RETRY_INTERVAL_MILLISECONDS = millisecondsInHour;

export function computeExpiresAt(source: PlatformSource, fetchedAt: number): number | null {
  return source === 'activity' ? fetchedAt + STRAVA_RETENTION_DAYS * millisecondsInDay : null;
}

/** Whether to sync without being asked. */
export function isSyncDue(connection: Connection, source: PlatformSource, now: number): boolean {
  const { lastSyncAt, syncFailure } = connection;
  if (!isAuthorized(connection)) return false;
  if (syncFailure) {
    // Leaving the app during a sync drops its request, and that sync should resume on return.
    if (syncFailure.code === 'unreachable') return true;
    return now - syncFailure.failedAt >= RETRY_INTERVAL_MILLISECONDS;
  }
  if (lastSyncAt === null) return true;
  return now - lastSyncAt >= SYNC_INTERVAL_HOURS[source] * millisecondsInHour;
}

/**
 * The most recently used or edited routes whose track is absent or expires before the next sync.
 * Any other route is downloaded when it is opened.
 */
export function selectRoutesToPrefetch(
  routes: readonly Route[],
  source: PlatformSource,
  now: number,
): Route[] {
  const nextSyncAt = now + SYNC_INTERVAL_HOURS[source] * millisecondsInHour;
  const getRecency = (route: Route) => Math.max(route.lastUsedAt, route.externalUpdatedAt ?? 0);
  return orderBy(routes, [getRecency], ['desc'])
    .filter((route) => route.source === source)
    .slice(0, PREFETCHED_ROUTE_COUNTS[source])
    .filter(({ distanceM }) => distanceM <= MAX_ROUTE_DISTANCE_M)
    .filter(({ track }) => track === null || isExpired(track, nextSyncAt));
}
