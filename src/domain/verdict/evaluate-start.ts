import { millisecondsInSecond } from 'date-fns/constants';
import { maxBy, sumBy, uniq } from 'es-toolkit';

import { listCrosswindStretches } from './crosswind';
import { findExtent } from './ride-extent';
import { locateFlags } from './safety-flags';
import { computeMeanTailwindMs, measureStretchWind } from './stretch-wind';
import { scorePlan } from './summarize-start';
import { assessUncertainty } from './uncertainty';
import type { RideEvaluation, Verdict } from './verdict';
import { type IncrementalTask } from '../incremental-task';
import { computePassagePlan } from '../pacing/compute-passage-plan';
import type { PassagePlan } from '../pacing/passage-plan';
import type { PreparedRoute } from '../pacing/prepared-route';
import { listSegmentConditions, type SegmentConditions } from '../pacing/segment-conditions';

const FINAL_DISTANCE_RATIO = 1 / 4;

function computeWindCostS({ pacing, sections }: PreparedRoute, plan: PassagePlan): number | null {
  if (pacing === 'replay') return null;
  const stillAirTimeS = sumBy(sections, ({ segments }) =>
    sumBy(segments, ({ segment, stillAirSpeedMs }) => segment.lengthM / stillAirSpeedMs),
  );
  return plan.movingTimeS - stillAirTimeS;
}

function* analyzeWind(route: PreparedRoute, plan: PassagePlan, conditions: SegmentConditions[]) {
  const crosswindStretches = listCrosswindStretches(conditions);
  const windCostS = computeWindCostS(route, plan);
  yield;
  // A route of one segment uses it for both halves.
  const backStartIndex = Math.min(route.turnSegmentIndex, conditions.length - 1);
  const finalSegmentCount = Math.ceil(conditions.length * FINAL_DISTANCE_RATIO);
  return {
    windOut: measureStretchWind(conditions.slice(0, route.turnSegmentIndex)),
    windBack: measureStretchWind(conditions.slice(backStartIndex)),
    finalTailwindMs: computeMeanTailwindMs(conditions.slice(-finalSegmentCount)),
    windCostS,
    crosswindStretches,
    worstCrosswind: maxBy(crosswindStretches, ({ maxCrosswindMs }) => maxCrosswindMs) ?? null,
  };
}

function* buildVerdict(
  route: PreparedRoute,
  plan: PassagePlan,
  conditions: SegmentConditions[],
): IncrementalTask<Verdict> {
  const { summary, figures, deductions } = scorePlan(plan);
  yield;
  const wind = yield* analyzeWind(route, plan, conditions);
  yield;
  return {
    ...summary,
    ...wind,
    timeZone: route.geometry.timeZone,
    loop: route.geometry.loop,
    distanceM: plan.distanceM,
    movingTimeS: plan.movingTimeS,
    elapsedTimeS: (plan.finishAt - plan.startAt) / millisecondsInSecond,
    deductions,
    figures,
    flags: locateFlags(conditions),
    uncertainty: assessUncertainty(conditions),
    rainExtent: findExtent(conditions, ({ precipMmPerH }) => precipMmPerH > 0),
    models: uniq(plan.spans.map(({ weather }) => weather.model)),
  };
}

/** Null unless the forecast covers the whole ride. */
export function* evaluateStart(
  route: PreparedRoute,
  startAt: number,
): IncrementalTask<RideEvaluation | null> {
  const plan = computePassagePlan(route, startAt);
  if (!plan) return null;
  yield;
  const conditions = yield* listSegmentConditions(plan);
  return { verdict: yield* buildVerdict(route, plan, conditions), conditions, stops: plan.stops };
}
