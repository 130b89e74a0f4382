import { KMH_PER_MS } from '@/domain/units/speed';
import type { Units } from '@/domain/units/units';
import type { StretchWind, Verdict } from '@/domain/verdict/verdict';

import { addArticle, joinWithAnd } from './phrases';
import { formatSpeedMs } from '../units/format-measurement';

type Strength = 'light' | 'moderate' | 'strong';

const MODERATE_WIND_KMH = 8;
const STRONG_WIND_KMH = 15;
const MAX_MERGED_DIFFERENCE_KMH = 6;
const WHOLE_DISTANCE_RATIO = 0.8;

const HEADWIND_OPENINGS = { light: 'a light push', moderate: 'steady work', strong: 'hard work' };
const TAILWIND_OPENINGS = {
  light: 'a little help from',
  moderate: 'helped by',
  strong: 'pushed along by',
};
const PORTION_ADVERBS = { most: 'mostly', part: 'partly' };

function getStrength(wind: StretchWind): Strength {
  const speedKmh = wind.speedMs * KMH_PER_MS;
  if (speedKmh >= STRONG_WIND_KMH) return 'strong';
  return speedKmh >= MODERATE_WIND_KMH ? 'moderate' : 'light';
}

/** "a 19 km/h headwind". */
function nameWind(wind: StretchWind, units: Units): string {
  if (wind.kind === 'calm') return 'hardly any wind';
  const speed = formatSpeedMs(wind.speedMs, units);
  return wind.kind === 'mixed'
    ? `an even mix of ${speed} headwinds and tailwinds`
    : addArticle(`${speed} ${wind.kind}`);
}

/** How much of its half has `wind`. Null for nearly all of it. */
function getPortion({ distanceRatio }: StretchWind): 'most' | 'part' | null {
  if (distanceRatio >= WHOLE_DISTANCE_RATIO) return null;
  return distanceRatio > 0.5 ? 'most' : 'part';
}

/** "for most of the way out", or `wholePhrase` when nearly all of `stretch` has `wind`. */
function describeExtent(wind: StretchWind, stretch: string, wholePhrase: string): string {
  const portion = getPortion(wind);
  return portion ? `for ${portion} of ${stretch}` : wholePhrase;
}

/** Both halves as one, when they have the same kind of wind at a similar speed. */
function mergeHalves({ windOut, windBack }: Verdict): StretchWind | null {
  const differenceKmh = Math.abs(windOut.speedMs - windBack.speedMs) * KMH_PER_MS;
  const isSimilar = windOut.kind === 'calm' || differenceKmh <= MAX_MERGED_DIFFERENCE_KMH;
  if (windOut.kind !== windBack.kind || !isSimilar) return null;
  return {
    kind: windOut.kind,
    speedMs: (windOut.speedMs + windBack.speedMs) / 2,
    distanceRatio: (windOut.distanceRatio + windBack.distanceRatio) / 2,
    tailwindMs: (windOut.tailwindMs + windBack.tailwindMs) / 2,
  };
}

function describeOpening(wind: StretchWind, units: Units): string {
  const name = nameWind(wind, units);
  if (wind.kind === 'headwind') return `${HEADWIND_OPENINGS[getStrength(wind)]} into ${name}`;
  return wind.kind === 'tailwind' ? `${TAILWIND_OPENINGS[getStrength(wind)]} ${name}` : name;
}

function describeClosing({ windOut, windBack, loop }: Verdict, units: Units): string {
  const name = nameWind(windBack, units);
  const strength = getStrength(windBack);
  const destination = loop === 'oneway' ? 'to the finish' : 'home';
  const portion = getPortion(windBack);
  const qualifier = portion ? `, ${PORTION_ADVERBS[portion]}` : '';
  switch (windBack.kind) {
    case 'tailwind': {
      if (windOut.kind !== 'headwind') return `a dry run ${destination}${qualifier} with ${name}`;
      // After a headwind, the tailwind is implied.
      const isFast = strength !== 'light' && portion === null;
      return `${isFast ? 'a fast' : 'an easier'}, dry run ${destination}`;
    }
    case 'headwind':
      return `a ${strength === 'strong' ? 'hard, ' : ''}dry ride ${destination}${qualifier} into ${name}`;
    case 'calm':
      return `a calm, dry ride ${destination}`;
    default:
      return `a dry ride ${destination} in ${name}`;
  }
}

/** How a ride feels when the wind is all there is to mention. */
export function describeDryRide(verdict: Verdict, isMild: boolean, units: Units): string {
  const wholeRide = mergeHalves(verdict);
  if (!wholeRide) {
    const half =
      verdict.loop === 'oneway'
        ? describeExtent(verdict.windOut, 'the first half', 'in the first half')
        : describeExtent(verdict.windOut, 'the way out', 'on the way out');
    const closing = describeClosing(verdict, units);
    return `${describeOpening(verdict.windOut, units)} ${half}, then ${closing}`;
  }
  const adjectives = isMild ? ['mild', 'dry'] : ['dry'];
  if (wholeRide.kind === 'calm') {
    return `${joinWithAnd(['calm', ...adjectives])} from start to finish`;
  }
  const extent = describeExtent(wholeRide, 'the ride', 'throughout');
  return `${describeOpening(wholeRide, units)} ${extent}, in ${adjectives.join(', ')} weather`;
}

/** The wind as a plain noun phrase: "a 19 km/h headwind and then hardly any wind". */
export function summarizeWind(verdict: Verdict, units: Units): string {
  const wholeRide = mergeHalves(verdict);
  if (wholeRide) return nameWind(wholeRide, units);
  const out = nameWind(verdict.windOut, units);
  const back = nameWind(verdict.windBack, units);
  return verdict.loop === 'oneway'
    ? `${out} and then ${back}`
    : `${out} going out and ${back} coming home`;
}
