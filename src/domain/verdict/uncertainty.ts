import type { Uncertainty } from './verdict';
import type { ValueRange } from '../forecast/read-weather';
import { RIDER_HEIGHT_FACTOR } from '../forecast/wind';
import type { SegmentConditions } from '../pacing/segment-conditions';
import { KMH_PER_MS } from '../units/speed';

/** 10 km/h at 10 m. */
const MAX_AGREED_WIND_SPREAD_MS = (10 / KMH_PER_MS) * RIDER_HEIGHT_FACTOR;
const MAX_AGREED_TEMP_SPREAD_C = 4;
/** In floating point, 16.1 − 12.1 is over 4. */
const SPREAD_TOLERANCE = 1e-9;

/** The widest of `ranges`, if it is wider than `maxSpread`. */
function findDisputedRange(ranges: (ValueRange | null)[], maxSpread: number): ValueRange | null {
  let widestRange: ValueRange | null = null;
  let widestSpread = maxSpread;
  for (const range of ranges) {
    if (range && range.high - range.low > widestSpread + SPREAD_TOLERANCE) {
      widestRange = range;
      widestSpread = range.high - range.low;
    }
  }
  return widestRange;
}

export function assessUncertainty(conditions: SegmentConditions[]): Uncertainty {
  const windRanges = conditions.map(({ windRangeMs }) => windRangeMs);
  const tempRanges = conditions.map(({ tempRangeC }) => tempRangeC);
  const windRangeMs = findDisputedRange(windRanges, MAX_AGREED_WIND_SPREAD_MS);
  const tempRangeC = findDisputedRange(tempRanges, MAX_AGREED_TEMP_SPREAD_C);
  if (windRangeMs ?? tempRangeC) return { kind: 'models-disagree', windRangeMs, tempRangeC };
  return { kind: windRanges.includes(null) ? 'unavailable' : 'models-agree' };
}
