import { compact } from 'es-toolkit';

import type { Units } from '@/domain/units/units';
import type { Verdict } from '@/domain/verdict/verdict';

import { formatSpeedRange, formatTemperatureRange, joinWithAnd } from './phrases';

/** Null when the models agree. */
export function describeUncertainty({ uncertainty }: Verdict, units: Units) {
  if (uncertainty.kind === 'models-agree') return null;
  if (uncertainty.kind === 'unavailable') {
    return {
      title: 'Forecast confidence unavailable',
      detail: 'There is no likely range for this ride. Check again before you leave.',
    };
  }
  const { windRangeMs, tempRangeC } = uncertainty;
  const ranges = compact([
    windRangeMs && `wind of ${formatSpeedRange(windRangeMs, units)}`,
    tempRangeC && `anything from ${formatTemperatureRange(tempRangeC, units)}`,
  ]);
  return { title: 'Forecast models disagree', detail: `Be ready for ${joinWithAnd(ranges)}.` };
}
