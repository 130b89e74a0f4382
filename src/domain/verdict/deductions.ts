import { secondsInMinute } from 'date-fns/constants';

import type { CappedCondition, Deduction, DeductionFactor, RideFigures } from './verdict';
import { KMH_PER_MS } from '../units/speed';

const FREE_GUST_KMH = 40;
/** Weighted means carry rounding noise, which must not decide an exact half such as 4.5 points. */
const ROUNDING_TOLERANCE = 1e-9;

function createDeduction(factor: DeductionFactor, rawPoints: number, maxPoints: number): Deduction {
  const points = Math.min(Math.round(rawPoints + ROUNDING_TOLERANCE), maxPoints);
  return { factor, points, maxPoints };
}

/** The factors that remove points, largest first. */
export function computeDeductions(figures: RideFigures): Deduction[] {
  return [
    createDeduction('wind', figures.meanHeadwindMs * KMH_PER_MS * 1.5, 30),
    createDeduction('gust', figures.maxGustMs * KMH_PER_MS - FREE_GUST_KMH, 15),
    createDeduction('rain', figures.expectedRainMm * 5 + (figures.maxPrecipProb ?? 0) / 10, 25),
    createDeduction('temp', (figures.meanColdExcessC + figures.meanHeatExcessC) * 1.5, 20),
    createDeduction('dark', figures.darkTimeS / (5 * secondsInMinute), 15),
    createDeduction('certainty', (figures.meanWindSpreadMs ?? 0) * KMH_PER_MS * 0.5, 10),
  ]
    .filter(({ points }) => points > 0)
    .sort((first, second) => second.points - first.points);
}

export function classifyDiscomfort({ meanColdExcessC, meanHeatExcessC }: RideFigures) {
  return meanHeatExcessC > meanColdExcessC ? 'heat' : 'cold';
}

/** In the order of `deductions`. Gusts are flagged before their cap, and certainty is not weather. */
export function listCappedConditions(
  deductions: Deduction[],
  figures: RideFigures,
): CappedCondition[] {
  return deductions
    .filter(({ points, maxPoints }) => points === maxPoints)
    .map(({ factor }) => (factor === 'temp' ? classifyDiscomfort(figures) : factor))
    .filter((condition) => condition !== 'gust' && condition !== 'certainty');
}
