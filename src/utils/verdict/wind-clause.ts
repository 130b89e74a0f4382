import { KMH_PER_MS } from '@/domain/units/speed';
import type { Units } from '@/domain/units/units';
import type { HalfWind, Verdict } from '@/domain/verdict/verdict';

import { addArticle, joinWithAnd } from './phrases';
import { getNamedSpeedMs } from './wind-text';
import { formatSpeedMs } from '../units/format-measurement';

type Strength = 'light' | 'moderate' | 'strong';

const MODERATE_WIND_KMH = 8;
const STRONG_WIND_KMH = 15;

const HEADWIND_OPENINGS = { light: 'a light push', moderate: 'steady work', strong: 'hard work' };
const TAILWIND_OPENINGS = {
  light: 'a little help from',
  moderate: 'quick going with',
  strong: 'flying along with',
};

function getStrength(wind: HalfWind): Strength {
  const speedKmh = getNamedSpeedMs(wind) * KMH_PER_MS;
  if (speedKmh >= STRONG_WIND_KMH) return 'strong';
  return speedKmh >= MODERATE_WIND_KMH ? 'moderate' : 'light';
}

/** "a 19 km/h headwind". */
function nameWind(wind: HalfWind, units: Units): string {
  if (wind.kind === 'calm') return 'hardly any wind';
  const speed = formatSpeedMs(getNamedSpeedMs(wind), units);
  return wind.kind === 'mixed'
    ? `a mix of ${speed} headwinds and tailwinds`
    : addArticle(`${speed} ${wind.kind}`);
}

/** Both halves as one, when they have the same kind of wind. */
function mergeHalves({ windOut, windBack }: Verdict): HalfWind | null {
  if (windOut.kind !== windBack.kind) return null;
  return {
    kind: windOut.kind,
    tailwindMs: (windOut.tailwindMs + windBack.tailwindMs) / 2,
    crosswindMs: (windOut.crosswindMs + windBack.crosswindMs) / 2,
    windMs: (windOut.windMs + windBack.windMs) / 2,
  };
}

function describeOpening(wind: HalfWind, units: Units): string {
  const name = nameWind(wind, units);
  if (wind.kind === 'headwind') return `${HEADWIND_OPENINGS[getStrength(wind)]} into ${name}`;
  return wind.kind === 'tailwind' ? `${TAILWIND_OPENINGS[getStrength(wind)]} ${name}` : name;
}

function describeClosing({ windOut, windBack, loop }: Verdict, isDry: boolean, units: Units) {
  const name = nameWind(windBack, units);
  const strength = getStrength(windBack);
  const destination = loop === 'oneway' ? 'to the finish' : 'home';
  const dryness = isDry ? ', dry' : '';
  switch (windBack.kind) {
    case 'tailwind': {
      const run = `${strength === 'light' ? 'an easier' : 'a fast'}${dryness} run ${destination}`;
      // After a headwind, the tailwind goes without saying.
      return windOut.kind === 'headwind' ? run : `${run} with ${name}`;
    }
    case 'headwind':
      return `a ${strength === 'strong' ? 'hard' : 'steady'}${dryness} ride ${destination} into ${name}`;
    case 'calm':
      return `a calm${dryness} ride ${destination}`;
    default:
      return isDry ? `a dry ride ${destination} in ${name}` : `${name} on the way ${destination}`;
  }
}

/** How the wind will feel, coloured by `adjectives` that hold for the whole ride. */
export function describeWindFeel(verdict: Verdict, adjectives: string[], units: Units): string {
  const wholeRide = mergeHalves(verdict);
  if (!wholeRide) {
    const half = verdict.loop === 'oneway' ? 'in the first half' : 'on the way out';
    const closing = describeClosing(verdict, adjectives.includes('dry'), units);
    return `${describeOpening(verdict.windOut, units)} ${half}, then ${closing}`;
  }
  if (wholeRide.kind === 'calm') {
    return `${joinWithAnd(['calm', ...adjectives])} from start to finish`;
  }
  const weather = adjectives.length > 0 ? `, in ${adjectives.join(', ')} weather` : '';
  return `${describeOpening(wholeRide, units)} throughout${weather}`;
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
