import type { ScoreBand } from './score-band';
import type { ValueRange } from '../forecast/read-weather';
import type { PassageStop } from '../pacing/passage-plan';
import type { SegmentConditions } from '../pacing/segment-conditions';
import type { RouteShape } from '../route/route-geometry';

export type DeductionFactor = 'wind' | 'gust' | 'rain' | 'temp' | 'dark' | 'certainty';

export interface Deduction {
  factor: DeductionFactor;
  points: number;
  maxPoints: number;
}

/** A deduction at its cap, so that the score understates it. */
export type CappedCondition = 'rain' | 'heat' | 'cold' | 'wind' | 'dark';

/** The measurements behind the deductions. They cover moving time only. */
export interface RideFigures {
  /** At rider height, by distance, with a tailwind counted as 0. */
  meanHeadwindMs: number;
  maxGustMs: number;
  expectedRainMm: number;
  maxPrecipProb: number | null;
  minApparentC: number;
  maxApparentC: number;
  /** Mean degrees by which the apparent temperature is below the comfortable range. */
  meanColdExcessC: number;
  /** Mean degrees by which the apparent temperature is above the comfortable range. */
  meanHeatExcessC: number;
  darkTimeS: number;
  /** Mean P90 − P10 at 10 m. Null without an ensemble. */
  meanWindSpreadMs: number | null;
}

/** From the first to the last point of a ride at which something applies. */
export interface RideExtent {
  fromM: number;
  toM: number;
  fromAt: number;
  toAt: number;
}

export type FlagKind = 'thunder' | 'gust' | 'freeze';

export interface SafetyFlag extends RideExtent {
  kind: FlagKind;
  /** Whether a `freeze` flag includes precipitation on a road near freezing. */
  hasIceRisk: boolean;
}

/** When models disagree, a range is set for each variable in dispute. Wind is at rider height. */
export type Uncertainty =
  | { kind: 'models-agree' }
  | { kind: 'unavailable' }
  | { kind: 'models-disagree'; windRangeMs: ValueRange | null; tempRangeC: ValueRange | null };

/** The wind on a stretch of a ride. Speeds are means by distance, at rider height. */
export interface StretchWind {
  /** `mixed` is a stretch on which neither the headwind nor the tailwind prevails. */
  kind: 'headwind' | 'tailwind' | 'crosswind' | 'mixed' | 'calm';
  /** Of the component that `kind` names, over the part of the stretch that has it. */
  speedMs: number;
  /** That part, from 0 to 1. It is under 1 only for a headwind or a tailwind. */
  distanceRatio: number;
  /** Over the whole stretch. Negative for a headwind. */
  tailwindMs: number;
}

export interface CrosswindStretch extends RideExtent {
  /** At rider height. */
  maxCrosswindMs: number;
  maxGustMs: number;
  /** The side that the wind comes from where it is strongest. */
  side: 'left' | 'right';
}

/** What chips, heatmap cells and the best ride keep of a start. */
export interface StartSummary {
  startAt: number;
  finishAt: number;
  score: number;
  band: ScoreBand;
  /** Most dangerous first. */
  flags: FlagKind[];
  cappedConditions: CappedCondition[];
  /** Whether darkness removes any points. */
  isDark: boolean;
  /** Whether the rider reaches a stop after its planned departure time. */
  isDepartureMissed: boolean;
}

export interface Verdict extends Omit<StartSummary, 'flags'> {
  timeZone: string;
  loop: RouteShape;
  distanceM: number;
  movingTimeS: number;
  elapsedTimeS: number;
  /** The factors that removed points, largest first. */
  deductions: Deduction[];
  figures: RideFigures;
  /** Most dangerous first. */
  flags: SafetyFlag[];
  uncertainty: Uncertainty;
  windOut: StretchWind;
  windBack: StretchWind;
  /** The mean over the last quarter of the distance. Negative for a headwind. */
  finalTailwindMs: number;
  /** Where it rains. Null on a dry ride. */
  rainExtent: RideExtent | null;
  /** Weather model identifiers, in the order that the ride meets them. */
  models: string[];
  /** Moving time lost against still air; negative when gained. Null for a replay, whose pace is fixed. */
  windCostS: number | null;
  crosswindStretches: CrosswindStretch[];
  worstCrosswind: CrosswindStretch | null;
}

export interface RideEvaluation {
  verdict: Verdict;
  conditions: SegmentConditions[];
  stops: PassageStop[];
}
