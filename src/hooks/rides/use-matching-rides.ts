import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';

import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';
import type { Stop } from '@/domain/ride/recording';
import type { RouteGeometry } from '@/domain/route/route-geometry';

import { findCandidateRides, matchStoredRide } from './match-stored-rides';
import { useRecordingDownloads } from './use-recording-downloads';
import { RIDES_QUERY_KEY, useRides } from './use-rides';
import { useServices } from '../use-services';

/** Parsing a recording blocks the screen briefly, so recordings are read one at a time. */
const runInSequence = pLimit(1);

export interface MatchingRide {
  ride: Ride;
  /** Null when the recording cannot be read. The ride is listed so that it can be deleted. */
  stops: Stop[] | null;
}

/** The rides that match a route, newest first. The list grows while `isSearching`. */
export function useMatchingRides(route: Route, geometry: RouteGeometry) {
  const { storage } = useServices();
  const routeFileId = route.track?.fileId;
  const ridesQuery = useRides();
  const candidatesQuery = useQuery({
    queryKey: [...RIDES_QUERY_KEY, 'candidates', routeFileId],
    queryFn: () => findCandidateRides(storage, geometry),
    gcTime: 0,
  });
  const { indexedRoute, rideIds } = candidatesQuery.data ?? {};
  const candidates = ridesQuery.data?.filter(({ id }) => rideIds?.has(id)) ?? [];
  const downloads = useRecordingDownloads(candidates);

  const storedRides = candidates.filter(({ track }) => track !== null);
  const matchQueries = useQueries({
    queries: storedRides.map(({ id, track }) => ({
      queryKey: ['ride-match', routeFileId, track?.fileId],
      queryFn: indexedRoute
        ? () => runInSequence(() => matchStoredRide(storage, indexedRoute, id))
        : skipToken,
      // A match with a platform ride must not outlive that ride.
      gcTime: 0,
    })),
  });
  const matches = storedRides.flatMap((ride, index): MatchingRide[] => {
    const { data, isError } = matchQueries[index] ?? {};
    return data || isError ? [{ ride, stops: data?.stops ?? null }] : [];
  });

  return {
    matches,
    downloads,
    isSearching: [ridesQuery, candidatesQuery, ...matchQueries].some((query) => query.isPending),
    hasFailed: ridesQuery.isError || candidatesQuery.isError,
    retry: () => void Promise.all([ridesQuery.refetch(), candidatesQuery.refetch()]),
  };
}
