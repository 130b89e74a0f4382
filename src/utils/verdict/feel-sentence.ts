import { compact, upperFirst } from 'es-toolkit';

import type { Units } from '@/domain/units/units';
import { classifyDiscomfort } from '@/domain/verdict/deductions';
import type { DeductionFactor, Verdict } from '@/domain/verdict/verdict';

import { listHazardPhrases, nameCondition, nameGusts } from './hazard-phrases';
import { joinWithAnd } from './phrases';
import { nameRain } from './rain-phrase';
import { describeDryRide, summarizeWind } from './wind-clause';

// The sentence is a five-second read, so it leaves lesser points to "Why this score".
const MAX_DRAWBACK_COUNT = 2;
const MAX_HAZARD_COUNT_BESIDE_WIND = 2;
const MIN_NOTABLE_TEMP_POINTS = 5;

/** A hazard leads, and the wind follows without the cheerful wording of an ordinary ride. */
function describeHazardousRide(verdict: Verdict, hazards: string[], units: Units): string {
  const isCalm = verdict.windOut.kind === 'calm' && verdict.windBack.kind === 'calm';
  const isStormy = verdict.flags.some(({ kind }) => kind !== 'freeze');
  return hazards.length > MAX_HAZARD_COUNT_BESIDE_WIND || (isCalm && isStormy)
    ? joinWithAnd(hazards)
    : `${joinWithAnd(hazards)}, with ${summarizeWind(verdict, units)}`;
}

function describeOrdinaryRide(verdict: Verdict, units: Units): string {
  const { deductions, figures } = verdict;
  const getPoints = (factor: DeductionFactor) =>
    deductions.find((deduction) => deduction.factor === factor)?.points ?? 0;
  const rain = nameRain(verdict, units);
  const drawbacks = compact([
    rain,
    getPoints('dark') > 0 && nameCondition('dark', figures, units),
    getPoints('temp') >= MIN_NOTABLE_TEMP_POINTS &&
      nameCondition(classifyDiscomfort(figures), figures, units),
    getPoints('gust') > 0 && nameGusts(figures, units),
  ]).slice(0, MAX_DRAWBACK_COUNT);

  return drawbacks.length > 0
    ? `${summarizeWind(verdict, units)}; expect ${joinWithAnd(drawbacks)}`
    : describeDryRide(verdict, getPoints('temp') === 0, units);
}

/** One sentence on how the ride will feel. */
export function describeFeel(verdict: Verdict, units: Units): string {
  const hazards = listHazardPhrases(verdict, units);
  const sentence =
    hazards.length > 0
      ? describeHazardousRide(verdict, hazards, units)
      : describeOrdinaryRide(verdict, units);
  return `${upperFirst(sentence)}.`;
}
