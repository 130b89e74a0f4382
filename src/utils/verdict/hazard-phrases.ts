import type { Units } from '@/domain/units/units';
import type { CappedCondition, RideFigures, SafetyFlag, Verdict } from '@/domain/verdict/verdict';

import { describeLocation } from './phrases';
import { formatMovingTime } from '../route-detail/ride-timing-text';
import { formatRain, formatSpeedMs, formatTemperature } from '../units/format-measurement';

/** More would not be read at a glance, and "Why this score" lists them all. */
const MAX_CAPPED_PHRASE_COUNT = 2;

export function nameGusts({ maxGustMs }: RideFigures, units: Units): string {
  return `gusts up to ${formatSpeedMs(maxGustMs, units)}`;
}

export function nameCondition(condition: CappedCondition, figures: RideFigures, units: Units) {
  switch (condition) {
    case 'wind':
      return 'very hard going';
    case 'rain':
      return `a soaking ${formatRain(figures.expectedRainMm, units)} of rain`;
    case 'heat':
      return `heat that feels like ${formatTemperature(figures.maxApparentC, units)}`;
    case 'cold':
      return `a chill that feels like ${formatTemperature(figures.minApparentC, units)}`;
    case 'dark':
      return `${formatMovingTime(figures.darkTimeS)} in the dark`;
  }
}

function nameFlag({ kind, hasIceRisk }: SafetyFlag, figures: RideFigures, units: Units): string {
  if (kind === 'thunder') return 'thunderstorms';
  if (kind === 'gust') return nameGusts(figures, units);
  return hasIceRisk ? 'a risk of ice' : 'freezing cold';
}

/** The flags, then the capped conditions. The first flag also says where it applies. */
export function listHazardPhrases(verdict: Verdict, units: Units): string[] {
  const { flags, cappedConditions, figures, distanceM } = verdict;
  const flagPhrases = flags.map((flag, index) => {
    const name = nameFlag(flag, figures, units);
    return index === 0 ? `${name} ${describeLocation(flag, distanceM, units)}` : name;
  });
  const isColdNamed = flags.some(({ kind, hasIceRisk }) => kind === 'freeze' && !hasIceRisk);
  const cappedPhrases = cappedConditions
    .filter((condition) => condition !== 'cold' || !isColdNamed)
    .slice(0, MAX_CAPPED_PHRASE_COUNT)
    .map((condition) => nameCondition(condition, figures, units));
  return [...flagPhrases, ...cappedPhrases];
}
