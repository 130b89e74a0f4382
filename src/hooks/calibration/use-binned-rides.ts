import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { computeGradeBins, type GradeBin } from '@/domain/calibration/grade-bins';
import type { Ride } from '@/domain/library/ride';
import { runInSlices } from '@/services/scheduling/run-in-slices';
import type { Storage } from '@/services/storage/storage';

import { RIDES_QUERY_KEY } from '../rides/use-rides';
import { useServices } from '../use-services';

/** Older rides say little about today's fitness. */
const MAX_RIDE_COUNT = 20;

async function loadBinnedRides(storage: Storage, signal: AbortSignal) {
  const rides = await storage.rides.listRecords();
  // Strava's terms forbid analysing its data, and a learned pace would outlive its retention period.
  const fileRides = rides.filter(({ source }) => source === 'file');
  const binnedRides: { ride: Ride; bins: GradeBin[] }[] = [];
  for (const ride of orderBy(fileRides, ['startedAt'], ['desc']).slice(0, MAX_RIDE_COUNT)) {
    // An unreadable ride is skipped, so that the others still load.
    const recording = await storage.rides.readTrack(ride.id).catch(() => null);
    if (!recording) continue;
    binnedRides.push({ ride, bins: await runInSlices(computeGradeBins(recording), { signal }) });
  }
  return binnedRides;
}

/** The time by grade of the rider's latest imported rides, newest first. */
export function useBinnedRides() {
  const { storage } = useServices();
  return useQuery({
    queryKey: [...RIDES_QUERY_KEY, 'grade-bins'],
    queryFn: ({ signal }) => loadBinnedRides(storage, signal),
    gcTime: 0,
  });
}
