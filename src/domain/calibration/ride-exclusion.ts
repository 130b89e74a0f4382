import { median } from 'es-toolkit';

import { type BinnedRide, predictMovingTimeS, sumDistanceM, sumMovingTimeS } from './grade-bins';
import { PROFILE_RANGES } from '../pacing/profile-ranges';
import { DEFAULT_RIDER_PROFILE, type RiderProfile } from '../pacing/rider-profile';
import { KMH_PER_MS } from '../units/speed';

/** A runner climbs as fast as a cyclist, but stays under this speed on the flat and downhill. */
const MIN_CYCLING_SPEED_MS = 14 / KMH_PER_MS;
const MAX_LEVEL_GRADE = 0.015;
/** The few level metres of a hill climb are not ridden at a level speed. */
const MIN_LEVEL_DISTANCE_M = 1000;
const FASTEST_PROFILE = { ...DEFAULT_RIDER_PROFILE, flatSpeedKmh: PROFILE_RANGES.flatSpeedKmh.max };
const MAX_PACE_DEVIATION_RATIO = 0.2;

export type RideExclusion = 'too-short' | 'too-slow' | 'too-fast' | 'outlier';

/** Why a ride cannot be used, whatever the other rides are. */
export function findExclusion({ bins }: BinnedRide): RideExclusion | null {
  if (bins.length === 0) return 'too-short';
  if (sumMovingTimeS(bins) < predictMovingTimeS(FASTEST_PROFILE, bins)) return 'too-fast';

  const levelBins = bins.filter(({ grade }) => grade <= MAX_LEVEL_GRADE);
  const levelDistanceM = sumDistanceM(levelBins);
  const isSlow = levelDistanceM < MIN_CYCLING_SPEED_MS * sumMovingTimeS(levelBins);
  return isSlow && levelDistanceM >= MIN_LEVEL_DISTANCE_M ? 'too-slow' : null;
}

/** Predicted over recorded moving time. */
export function computeTimeRatio(profile: RiderProfile, { bins }: BinnedRide): number {
  return predictMovingTimeS(profile, bins) / sumMovingTimeS(bins);
}

/** Drops the rides, such as races and virtual rides, that disagree with a majority of `rides`. */
export function removeOutliers(profile: RiderProfile, rides: BinnedRide[]): BinnedRide[] {
  const medianRatio = median(rides.map((ride) => computeTimeRatio(profile, ride)));
  const inliers = rides.filter(
    (ride) =>
      Math.abs(computeTimeRatio(profile, ride) / medianRatio - 1) <= MAX_PACE_DEVIATION_RATIO,
  );
  return inliers.length > rides.length / 2 ? inliers : rides;
}
