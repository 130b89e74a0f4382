import type { ValueRange } from '@/domain/forecast/read-weather';
import type { Units } from '@/domain/units/units';
import type { RideExtent, RideFigures } from '@/domain/verdict/verdict';

import {
  formatDistanceMarker,
  formatSpeedMs,
  formatTemperature,
} from '../units/format-measurement';
import { formatNumber } from '../units/format-number';
import { getSpeedMsScale } from '../units/unit-scales';

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

/** "a 19 km/h headwind", "an 18 km/h headwind", "an easy run". */
export function addArticle(phrase: string): string {
  return `${/^([aeiou8]|1[18]\b)/.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

/** "12–25 km/h". */
export function formatSpeedRange({ low, high }: ValueRange, units: Units): string {
  return `${formatNumber(getSpeedMsScale(units).fromMetric(low))}–${formatSpeedMs(high, units)}`;
}

/** "−2°C to 4°C", or one temperature when both ends round to it. A dash would read as a minus. */
export function formatTemperatureRange({ low, high }: ValueRange, units: Units): string {
  const lowText = formatTemperature(low, units);
  const highText = formatTemperature(high, units);
  return lowText === highText ? lowText : `${lowText} to ${highText}`;
}

export function formatApparentRange(figures: RideFigures, units: Units): string {
  return formatTemperatureRange({ low: figures.minApparentC, high: figures.maxApparentC }, units);
}

const SAME_LOCATION_TOLERANCE_M = 500;

/** "all the way", "until km 12", "from km 30", "from km 12 to km 30" or "near km 12". */
export function describeLocation({ fromM, toM }: RideExtent, distanceM: number, units: Units) {
  const from = formatDistanceMarker(fromM, units);
  const to = formatDistanceMarker(toM, units);
  const includesStart = fromM < SAME_LOCATION_TOLERANCE_M;
  const includesFinish = distanceM - toM < SAME_LOCATION_TOLERANCE_M;
  const isSingleLocation = from === to || toM - fromM < SAME_LOCATION_TOLERANCE_M;
  if (includesStart && includesFinish) return 'all the way';
  if (includesStart) return isSingleLocation ? 'at the start' : `until ${to}`;
  if (includesFinish) return isSingleLocation ? 'at the finish' : `from ${from}`;
  return isSingleLocation ? `near ${from}` : `from ${from} to ${to}`;
}
