import type { Pace, PaceParameter } from '@/domain/calibration/fit-pace';
import type { Units } from '@/domain/units/units';

import { formatSpeedKmh } from '../units/format-measurement';
import { formatNumber } from '../units/format-number';

/** Climbing effort is shown as the extra power at this grade. */
export const REFERENCE_GRADE_PERCENT = 5;

/** "29.4 km/h" for a speed, "+30%" for the climbing effort. */
export function formatPaceParameter(pace: Pace, parameter: PaceParameter, units: Units): string {
  switch (parameter) {
    case 'flatSpeedKmh':
      return formatSpeedKmh(pace.flatSpeedKmh, units, 1);
    case 'climbingEffort':
      return `+${formatNumber(pace.climbingEffort * REFERENCE_GRADE_PERCENT)}%`;
    case 'descentLimitKmh':
      return formatSpeedKmh(pace.descentLimitKmh, units);
  }
}

/** "14%". A fit is never exact, so the smallest value reads "<1%". */
export function formatTimeError(relativeError: number): string {
  return relativeError < 0.01 ? '<1%' : `${formatNumber(100 * relativeError)}%`;
}
