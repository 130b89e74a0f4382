import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import { calibrateProfile } from '@/domain/calibration/calibrate-profile';
import type { RideExclusion } from '@/domain/calibration/ride-exclusion';
import type { Ride } from '@/domain/library/ride';
import type { RiderProfile } from '@/domain/pacing/rider-profile';
import { runInSlices } from '@/services/scheduling/run-in-slices';

import { useBinnedRides } from './use-binned-rides';

export interface CalibrationRide {
  ride: Ride;
  exclusion: RideExclusion | null;
  isSelected: boolean;
}

/** Fits `profile` to the rider's imported rides, without those that the rider has deselected. */
export function useCalibration(profile: RiderProfile) {
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const ridesQuery = useBinnedRides();
  const selectedRides = ridesQuery.data?.filter(({ ride }) => !deselectedIds.includes(ride.id));
  const fitQuery = useQuery({
    queryKey: ['calibration', profile, selectedRides?.map(({ ride }) => ride.id)],
    queryFn: selectedRides
      ? ({ signal }) => runInSlices(calibrateProfile(profile, selectedRides), { signal })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const rides = (ridesQuery.data ?? []).map(({ ride }): CalibrationRide => {
    const result = fitQuery.data?.rides.find((entry) => entry.ride.id === ride.id);
    return {
      ride,
      exclusion: result?.exclusion ?? null,
      isSelected: !deselectedIds.includes(ride.id),
    };
  });
  return {
    rides,
    calibration: fitQuery.data?.calibration ?? null,
    status: ridesQuery.isError ? 'error' : fitQuery.status,
    isUpdating: fitQuery.isFetching,
    toggleRide: (rideId: string) => setDeselectedIds((ids) => xor(ids, [rideId])),
    retry: () => void (ridesQuery.isError ? ridesQuery : fitQuery).refetch(),
  };
}
