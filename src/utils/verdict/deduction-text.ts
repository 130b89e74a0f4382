import type { Units } from '@/domain/units/units';
import { COMFORTABLE_APPARENT_C } from '@/domain/verdict/measure-ride';
import type { Deduction, DeductionFactor, RideFigures, Verdict } from '@/domain/verdict/verdict';

import { formatApparentRange, formatTemperatureRange } from './phrases';
import { nameChance } from './rain-phrase';
import { formatMovingTime } from '../route-detail/ride-timing-text';
import { formatRain, formatSpeedMs } from '../units/format-measurement';
import { getSpeedMsScale } from '../units/unit-scales';

const FACTOR_TITLES: Record<DeductionFactor, string> = {
  wind: 'Wind',
  gust: 'Gusts',
  rain: 'Rain',
  temp: 'Temperature',
  dark: 'Darkness',
  certainty: 'Forecast certainty',
};

function explainWind({ meanHeadwindMs }: RideFigures, units: Units): string {
  const { fromMetric, symbol } = getSpeedMsScale(units);
  const speed =
    fromMetric(meanHeadwindMs) < 1 ? `under 1 ${symbol}` : formatSpeedMs(meanHeadwindMs, units);
  return `Headwind averages ${speed} over the whole route.`;
}

function explainRain({ expectedRainMm, maxPrecipProb }: RideFigures, units: Units): string {
  const amount = `${formatRain(expectedRainMm, units)} expected on the ride`;
  if (!maxPrecipProb) return `${amount}.`;
  return expectedRainMm > 0
    ? `${amount}, with up to ${nameChance(maxPrecipProb)} of rain.`
    : `Forecast dry, but with up to ${nameChance(maxPrecipProb)} of a shower.`;
}

function explainFactor(factor: DeductionFactor, figures: RideFigures, units: Units): string {
  switch (factor) {
    case 'wind':
      return explainWind(figures, units);
    case 'gust':
      return `The strongest reaches ${formatSpeedMs(figures.maxGustMs, units)}.`;
    case 'rain':
      return explainRain(figures, units);
    case 'temp': {
      const comfortable = formatTemperatureRange(COMFORTABLE_APPARENT_C, units);
      return `Feels like ${formatApparentRange(figures, units)}. Ideal is ${comfortable}.`;
    }
    case 'dark':
      return `${formatMovingTime(figures.darkTimeS)} of riding between sunset and sunrise.`;
    case 'certainty':
      return `Wind forecasts differ by about ${formatSpeedMs(figures.meanWindSpreadMs ?? 0, units)}.`;
  }
}

export function describeDeduction({ factor }: Deduction, { figures }: Verdict, units: Units) {
  return { title: FACTOR_TITLES[factor], detail: explainFactor(factor, figures, units) };
}
