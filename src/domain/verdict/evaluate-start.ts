import { millisecondsInSecond } from 'date-fns/constants';
import { maxBy, sumBy, uniq } from 'es-toolkit';

import { listCrosswindStretches } from './crosswind';
import { measureHalfWind } from './half-wind';
import { findExtent } from './ride-extent';
import { locateFlags } from './safety-flags';
import { scorePlan } from './summarize-start';
import { assessUncertainty } from './uncertainty';
import type { RideEvaluation, Verdict } from './verdict';
import { computePassagePlan } from '../pacing/compute-passage-plan';
import type { PassagePlan } from '../pacing/passage-plan';
import type { PreparedRoute } from '../pacing/prepared-route';
import { listSegmentConditions, type SegmentConditions } from '../pacing/segment-conditions';

function computeWindCostS({ pacing, sections }: PreparedRoute, plan: PassagePlan): number | null {
  if (pacing === 'replay') return null;
  const stillAirTimeS = sumBy(sections, ({ segments }) =>
    sumBy(segments, ({ segment, stillAirSpeedMs }) => segment.lengthM / stillAirSpeedMs),
  );
  return plan.movingTimeS - stillAirTimeS;
}

function buildVerdict(
  route: PreparedRoute,
  plan: PassagePlan,
  conditions: SegmentConditions[],
): Verdict {
  const { summary, figures, deductions } = scorePlan(plan);
  const crosswindStretches = listCrosswindStretches(conditions);
  // A route of one segment uses it for both halves.
  const backStartIndex = Math.min(route.turnSegmentIndex, conditions.length - 1);
  return {
    ...summary,
    timeZone: route.geometry.timeZone,
    loop: route.geometry.loop,
    distanceM: plan.distanceM,
    movingTimeS: plan.movingTimeS,
    elapsedTimeS: (plan.finishAt - plan.startAt) / millisecondsInSecond,
    deductions,
    figures,
    flags: locateFlags(conditions),
    uncertainty: assessUncertainty(conditions),
    windOut: measureHalfWind(conditions.slice(0, route.turnSegmentIndex)),
    windBack: measureHalfWind(conditions.slice(backStartIndex)),
    rainExtent: findExtent(conditions, ({ precipMmPerH }) => precipMmPerH > 0),
    models: uniq(plan.spans.map(({ weather }) => weather.model)),
    windCostS: computeWindCostS(route, plan),
    crosswindStretches,
    worstCrosswind: maxBy(crosswindStretches, ({ maxCrosswindMs }) => maxCrosswindMs) ?? null,
  };
}

/** Null unless the forecast covers the whole ride. */
export function evaluateStart(route: PreparedRoute, startAt: number): RideEvaluation | null {
  const plan = computePassagePlan(route, startAt);
  if (!plan) return null;
  const conditions = listSegmentConditions(plan);
  return { verdict: buildVerdict(route, plan, conditions), conditions, stops: plan.stops };
}
