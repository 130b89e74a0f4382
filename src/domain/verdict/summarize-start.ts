import { sumBy } from 'es-toolkit';

import { computeDeductions, listCappedConditions } from './deductions';
import { measureRide } from './measure-ride';
import { listFlagKinds } from './safety-flags';
import { getScoreBand } from './score-band';
import type { StartSummary } from './verdict';
import { computePassagePlan } from '../pacing/compute-passage-plan';
import type { PassagePlan } from '../pacing/passage-plan';
import type { PreparedRoute } from '../pacing/prepared-route';

export const MAX_SCORE = 100;

export function scorePlan(plan: PassagePlan) {
  const figures = measureRide(plan);
  const deductions = computeDeductions(figures);
  const score = Math.max(0, MAX_SCORE - sumBy(deductions, ({ points }) => points));
  const summary: StartSummary = {
    startAt: plan.startAt,
    finishAt: plan.finishAt,
    score,
    band: getScoreBand(score),
    flags: listFlagKinds(plan),
    cappedConditions: listCappedConditions(deductions, figures),
    isDark: deductions.some(({ factor }) => factor === 'dark'),
    isDepartureMissed: plan.stops.some(({ isDepartureMissed }) => isDepartureMissed),
  };
  return { summary, figures, deductions };
}

/** Null unless the forecast covers the whole ride. */
export function summarizeStart(route: PreparedRoute, startAt: number): StartSummary | null {
  const plan = computePassagePlan(route, startAt);
  return plan && scorePlan(plan).summary;
}
