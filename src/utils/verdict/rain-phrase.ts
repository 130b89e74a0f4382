import type { Units } from '@/domain/units/units';
import type { Verdict } from '@/domain/verdict/verdict';

import { addArticle, describeLocation } from './phrases';

const MAX_LIGHT_RAIN_MM = 1;
const MIN_NOTABLE_PRECIP_PROB = 30;

/** "a 60% chance". */
export function nameChance(precipProb: number): string {
  return addArticle(`${Math.round(precipProb)}% chance`);
}

/** "light rain from km 30" or "a 60% chance of a shower". Null for a dry ride. */
export function nameRain({ rainExtent, figures, distanceM }: Verdict, units: Units): string | null {
  if (rainExtent) {
    const name = figures.expectedRainMm < MAX_LIGHT_RAIN_MM ? 'light rain' : 'rain';
    return `${name} ${describeLocation(rainExtent, distanceM, units)}`;
  }
  const precipProb = figures.maxPrecipProb ?? 0;
  return precipProb >= MIN_NOTABLE_PRECIP_PROB ? `${nameChance(precipProb)} of a shower` : null;
}
