import { secondsInHour } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import type { RideFigures } from './verdict';
import type { PassagePlan } from '../pacing/passage-plan';

export const COMFORTABLE_APPARENT_C = { low: 10, high: 22 };

function measureHeadwind({ spans, distanceM }: PassagePlan) {
  let weightedSum = 0;
  for (const { passages } of spans) {
    for (const { tailwindMs, prepared } of passages) {
      if (tailwindMs < 0) weightedSum -= tailwindMs * prepared.segment.lengthM;
    }
  }
  return { meanHeadwindMs: weightedSum / distanceM };
}

function measureTemperature({ spans, movingTimeS }: PassagePlan) {
  const { low, high } = COMFORTABLE_APPARENT_C;
  let minApparentC = Infinity;
  let maxApparentC = -Infinity;
  let coldSum = 0;
  let heatSum = 0;
  for (const { weather, passages } of spans) {
    for (const { prepared, durationS } of passages) {
      const apparentC = weather.apparentC + prepared.tempCorrectionC;
      if (apparentC < minApparentC) minApparentC = apparentC;
      if (apparentC > maxApparentC) maxApparentC = apparentC;
      if (apparentC < low) coldSum += (low - apparentC) * durationS;
      if (apparentC > high) heatSum += (apparentC - high) * durationS;
    }
  }
  return {
    minApparentC,
    maxApparentC,
    meanColdExcessC: coldSum / movingTimeS,
    meanHeatExcessC: heatSum / movingTimeS,
  };
}

function measureRain({ spans, movingTimeS }: PassagePlan) {
  const meanRateMmPerH =
    sumBy(spans, ({ weather, durationS }) => weather.precipMmPerH * durationS) / movingTimeS;
  const probabilities = spans.flatMap(({ weather }) => weather.precipProb ?? []);
  return {
    // A short ride counts as a whole hour, because ten minutes of a downpour soak a rider too.
    expectedRainMm: meanRateMmPerH * Math.max(1, movingTimeS / secondsInHour),
    maxPrecipProb: probabilities.length > 0 ? Math.max(...probabilities) : null,
  };
}

function measureWindSpread({ spans }: PassagePlan) {
  let weightedSum = 0;
  let coveredTimeS = 0;
  for (const { weather, durationS } of spans) {
    if (!weather.ensembleWindMs) continue;
    weightedSum += (weather.ensembleWindMs.high - weather.ensembleWindMs.low) * durationS;
    coveredTimeS += durationS;
  }
  return { meanWindSpreadMs: coveredTimeS > 0 ? weightedSum / coveredTimeS : null };
}

export function measureRide(plan: PassagePlan): RideFigures {
  return {
    ...measureHeadwind(plan),
    ...measureTemperature(plan),
    ...measureRain(plan),
    ...measureWindSpread(plan),
    maxGustMs: Math.max(...plan.spans.map(({ weather }) => weather.gustMs)),
    darkTimeS: sumBy(plan.spans, ({ isDark, durationS }) => (isDark ? durationS : 0)),
  };
}
