import { useCallback } from 'react';

import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';

import { useRides } from '../rides/use-rides';
import { useSettings } from '../settings/use-settings';

/** While `rides` is loading the ride counts as stored, so that the usual key does not change. */
function getStoredPacingRideId({ pacingRideId }: Route, rides: Ride[] | undefined) {
  if (pacingRideId === null || !rides) return pacingRideId;
  return rides.some(({ id, track }) => id === pacingRideId && track) ? pacingRideId : null;
}

/** Returns a function whose result changes whenever that of `loadRouteInputs` would. */
export function useRouteInputsKey() {
  const { profile } = useSettings();
  const { data: rides } = useRides();
  return useCallback(
    (route: Route) => ({
      trackFileId: route.track?.fileId,
      forecastFileId: route.forecast?.fileId,
      pacingRideId: route.pacingRideId,
      storedPacingRideId: getStoredPacingRideId(route, rides),
      plannedStops: route.plannedStops,
      isReversed: route.isReversed,
      profile,
    }),
    [profile, rides],
  );
}
