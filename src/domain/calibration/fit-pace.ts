import { pick, round, sumBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import {
  type BinnedRide,
  type GradeBin,
  mergeGradeBins,
  predictMovingTimeS,
  sumDistanceM,
  sumMovingTimeS,
} from './grade-bins';
import { PROFILE_RANGES } from '../pacing/profile-ranges';
import { DEFAULT_RIDER_PROFILE, type RiderProfile } from '../pacing/rider-profile';

export const PACE_PARAMETERS = ['flatSpeedKmh', 'climbingEffort', 'descentLimitKmh'] as const;
export type PaceParameter = (typeof PACE_PARAMETERS)[number];
export type Pace = Pick<RiderProfile, PaceParameter>;

/** Each one's search grid, and the sign of the grades that it acts on. */
const SLOPE_PARAMETERS = [
  { name: 'climbingEffort', gradeSign: 1, min: 0, max: 30, step: 0.5 },
  { name: 'descentLimitKmh', gradeSign: -1, min: 30, max: 70, step: 1 },
] as const;
type SlopeParameter = (typeof SLOPE_PARAMETERS)[number];

/** The descent limit caps every speed, so it stays this far above the flat speed for tailwinds. */
const MIN_DESCENT_LIMIT_RATIO = 1.3;
const MAX_ITERATION_COUNT = 6;
const FLAT_SPEED_TOLERANCE_KMH = 0.01;
// On a ride with less slope than this, a fit takes bridges and altimeter noise for hills.
const MIN_SLOPE_GRADE = 0.025;
const MIN_SLOPE_DISTANCE_M = 1000;
const MIN_SLOPE_DISTANCE_RATIO = 0.15;

export interface PaceFit {
  pace: Pace;
  /** The others have their default values, because the rides say too little about them. */
  fittedParameters: PaceParameter[];
}

function isFittable({ gradeSign }: SlopeParameter, bins: readonly GradeBin[]): boolean {
  const slopeBins = bins.filter(({ grade }) => Math.abs(grade) >= MIN_SLOPE_GRADE);
  const parameterBins = slopeBins.filter(({ grade }) => Math.sign(grade) === gradeSign);
  return (
    sumDistanceM(slopeBins) >= MIN_SLOPE_DISTANCE_RATIO * sumDistanceM(bins) &&
    sumDistanceM(parameterBins) >= MIN_SLOPE_DISTANCE_M
  );
}

/** Bisects for the flat speed at which the predicted moving time equals the recorded one. */
function fitFlatSpeed(profile: RiderProfile, bins: readonly GradeBin[]): RiderProfile {
  const movingTimeS = sumMovingTimeS(bins);
  let { min, max } = PROFILE_RANGES.flatSpeedKmh;
  while (max - min > FLAT_SPEED_TOLERANCE_KMH) {
    const flatSpeedKmh = (min + max) / 2;
    if (predictMovingTimeS({ ...profile, flatSpeedKmh }, bins) > movingTimeS) min = flatSpeedKmh;
    else max = flatSpeedKmh;
  }
  return { ...profile, flatSpeedKmh: (min + max) / 2 };
}

/** The squared log error of the time at each grade, weighted by that time. */
function computeLoss(profile: RiderProfile, bins: readonly GradeBin[]): number {
  return sumBy(bins, (bin) => {
    const timeRatio = predictMovingTimeS(profile, [bin]) / bin.movingTimeS;
    return bin.movingTimeS * Math.log(timeRatio) ** 2;
  });
}

/** Tries every grid value, each with its own flat speed. Returns `profile` if none is better. */
function* fitSlopeParameter(
  profile: RiderProfile,
  bins: readonly GradeBin[],
  { name, min, max, step }: SlopeParameter,
): IncrementalTask<RiderProfile> {
  let best = { profile, loss: computeLoss(profile, bins) };
  for (let value: number = min; value <= max; value += step) {
    const candidate = fitFlatSpeed({ ...profile, [name]: value }, bins);
    const loss = computeLoss(candidate, bins);
    const isValid = candidate.descentLimitKmh >= MIN_DESCENT_LIMIT_RATIO * candidate.flatSpeedKmh;
    if (isValid && loss < best.loss) best = { profile: candidate, loss };
    yield;
  }
  return best.profile;
}

/** Coordinate descent. It starts from the default pace, so the same rides give the same result. */
export function* fitPace(
  profile: RiderProfile,
  rides: readonly BinnedRide[],
): IncrementalTask<PaceFit> {
  const parameters = SLOPE_PARAMETERS.filter((parameter) =>
    rides.some((ride) => isFittable(parameter, ride.bins)),
  );
  const bins = mergeGradeBins(rides.flatMap((ride) => ride.bins));
  let fitted = fitFlatSpeed({ ...profile, ...pick(DEFAULT_RIDER_PROFILE, PACE_PARAMETERS) }, bins);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = fitted;
    for (const parameter of parameters) fitted = yield* fitSlopeParameter(fitted, bins, parameter);
    if (fitted === previous) break;
  }
  return {
    pace: { ...pick(fitted, PACE_PARAMETERS), flatSpeedKmh: round(fitted.flatSpeedKmh, 1) },
    fittedParameters: ['flatSpeedKmh', ...parameters.map(({ name }) => name)],
  };
}
