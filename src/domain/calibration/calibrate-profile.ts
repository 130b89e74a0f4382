import { meanBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { fitPace, type PaceFit } from './fit-pace';
import type { BinnedRide } from './grade-bins';
import {
  computeTimeRatio,
  findExclusion,
  removeOutliers,
  type RideExclusion,
} from './ride-exclusion';
import type { RiderProfile } from '../pacing/rider-profile';

export interface Calibration extends PaceFit {
  /** Mean relative error of the moving time of the rides used: 0.05 is 5%. */
  errorBefore: number;
  errorAfter: number;
}

interface CalibrationResult<Ride> {
  /** Null when no ride is usable. */
  calibration: Calibration | null;
  rides: (Ride & { exclusion: RideExclusion | null })[];
}

const computeMeanError = (profile: RiderProfile, rides: readonly BinnedRide[]) =>
  meanBy(rides, (ride) => Math.abs(computeTimeRatio(profile, ride) - 1));

/** Fits the pace parameters of `profile` to those of `rides` that are its rider's ordinary cycling. */
export function* calibrateProfile<Ride extends BinnedRide>(
  profile: RiderProfile,
  rides: readonly Ride[],
): IncrementalTask<CalibrationResult<Ride>> {
  let usedRides: BinnedRide[] = rides.filter((ride) => findExclusion(ride) === null);
  let calibration: Calibration | null = null;
  if (usedRides.length > 0) {
    const firstFit = yield* fitPace(profile, usedRides);
    const inliers = removeOutliers({ ...profile, ...firstFit.pace }, usedRides);
    const fit = inliers.length < usedRides.length ? yield* fitPace(profile, inliers) : firstFit;
    usedRides = inliers;
    calibration = {
      ...fit,
      errorBefore: computeMeanError(profile, inliers),
      errorAfter: computeMeanError({ ...profile, ...fit.pace }, inliers),
    };
  }
  const getExclusion = (ride: Ride) =>
    usedRides.includes(ride) ? null : (findExclusion(ride) ?? 'outlier');
  return { calibration, rides: rides.map((ride) => ({ ...ride, exclusion: getExclusion(ride) })) };
}
