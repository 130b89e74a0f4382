import { pick, round, sumBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { type GradeBin, predictMovingTimeS, sumDistanceM, sumMovingTimeS } from './grade-bins';
import { PROFILE_RANGES } from '../pacing/profile-ranges';
import { DEFAULT_RIDER_PROFILE, type RiderProfile } from '../pacing/rider-profile';

export const PACE_PARAMETERS = ['flatSpeedKmh', 'climbingEffort', 'descentLimitKmh'] as const;
export type PaceParameter = (typeof PACE_PARAMETERS)[number];
export type Pace = Pick<RiderProfile, PaceParameter>;

const SEARCH_GRIDS = {
  flatSpeedKmh: { ...PROFILE_RANGES.flatSpeedKmh, step: 0.1 },
  climbingEffort: { min: 0, max: 30, step: 0.2 },
  descentLimitKmh: { min: 30, max: DEFAULT_RIDER_PROFILE.descentLimitKmh, step: 1 },
};
const MAX_ITERATION_COUNT = 12;
/** A smaller gain is rounding in the speed solver. Both losses are in seconds. */
const LOSS_TOLERANCE_S = 0.01;
/** With less than this distance at this grade, a fit would take wind or altimeter noise for hills. */
const MIN_SLOPE_DISTANCE_M = 1000;
const MIN_SLOPE_GRADE = 0.025;

export interface PaceFit {
  pace: Pace;
  /** The others have their default values, because the rides say too little about them. */
  fittedParameters: PaceParameter[];
}

function listFittableParameters(bins: readonly GradeBin[]): PaceParameter[] {
  const hasSlopes = (sign: number) =>
    sumDistanceM(bins.filter(({ grade }) => sign * grade >= MIN_SLOPE_GRADE)) >=
    MIN_SLOPE_DISTANCE_M;
  const isFittable = {
    flatSpeedKmh: true,
    climbingEffort: hasSlopes(1),
    descentLimitKmh: hasSlopes(-1),
  };
  return PACE_PARAMETERS.filter((parameter) => isFittable[parameter]);
}

/** Tries every grid value of `parameter`. Returns `profile` itself if none lowers the loss. */
function* minimizeLoss(
  profile: RiderProfile,
  parameter: PaceParameter,
  computeLoss: (candidate: RiderProfile) => number,
): IncrementalTask<RiderProfile> {
  const { min, max, step } = SEARCH_GRIDS[parameter];
  let best = { profile, loss: computeLoss(profile) };
  for (let value = min; value <= max; value = round(value + step, 1)) {
    const candidate = { ...profile, [parameter]: value };
    const loss = computeLoss(candidate);
    if (loss < best.loss - LOSS_TOLERANCE_S) best = { profile: candidate, loss };
    yield;
  }
  return best.profile;
}

/**
 * Coordinate descent on the time-weighted squared log error at each grade. It starts from the
 * default pace, so that the same rides always give the same result.
 */
export function* fitPace(
  profile: RiderProfile,
  bins: readonly GradeBin[],
): IncrementalTask<PaceFit> {
  const computeGradeLoss = (candidate: RiderProfile) =>
    sumBy(bins, (bin) => {
      const timeRatio = predictMovingTimeS(candidate, [bin]) / bin.movingTimeS;
      return bin.movingTimeS * Math.log(timeRatio) ** 2;
    });
  const computeTotalLoss = (candidate: RiderProfile) =>
    Math.abs(predictMovingTimeS(candidate, bins) - sumMovingTimeS(bins));

  const fittedParameters = listFittableParameters(bins);
  let fitted = { ...profile, ...pick(DEFAULT_RIDER_PROFILE, PACE_PARAMETERS) };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = fitted;
    for (const parameter of fittedParameters) {
      fitted = yield* minimizeLoss(fitted, parameter, computeGradeLoss);
    }
    if (fitted === previous) break;
  }
  // A fit in log space leaves the total time slightly short, and the total sets the finish time.
  fitted = yield* minimizeLoss(fitted, 'flatSpeedKmh', computeTotalLoss);
  return { pace: pick(fitted, PACE_PARAMETERS), fittedParameters };
}
