import { secondsInMinute } from 'date-fns/constants';

import type { RouteShape } from '@/domain/route/route-geometry';
import type { Units } from '@/domain/units/units';
import type { CrosswindStretch, StretchWind, Verdict } from '@/domain/verdict/verdict';

import { formatDuration } from '../format-time';
import { formatDistance, formatDistanceMarker, formatSpeedMs } from '../units/format-measurement';

const WIND_LABELS: Record<StretchWind['kind'], string> = {
  headwind: 'Headwind',
  tailwind: 'Tailwind',
  crosswind: 'Crosswind',
  mixed: 'Mixed wind',
  calm: 'Calm',
};

export function getHalfLabels(loop: RouteShape) {
  return loop === 'oneway'
    ? { out: 'First half', back: 'Second half' }
    : { out: 'Out', back: 'Back' };
}

export function describeStretchWind({ kind, speedMs }: StretchWind, units: Units) {
  return { speed: formatSpeedMs(speedMs, units), label: WIND_LABELS[kind] };
}

/** Null for a replay, and for a difference of under a minute. */
export function describeWindCost({ windCostS }: Verdict): string | null {
  if (windCostS === null || Math.abs(windCostS) < secondsInMinute) return null;
  const verb = windCostS > 0 ? 'costs' : 'saves';
  return `The wind ${verb} you ${formatDuration(Math.abs(windCostS))} compared with still air.`;
}

export function describeCrosswind(stretch: CrosswindStretch, units: Units): string {
  const { fromM, toM, maxCrosswindMs, maxGustMs, side } = stretch;
  const wind = `Crosswind of up to ${formatSpeedMs(maxCrosswindMs, units)} from your ${side}`;
  const location = `for ${formatDistance(toM - fromM, units)} after ${formatDistanceMarker(fromM, units)}`;
  const gusts = maxGustMs > maxCrosswindMs ? `, gusting ${formatSpeedMs(maxGustMs, units)}` : '';
  return `${wind} ${location}${gusts}.`;
}
