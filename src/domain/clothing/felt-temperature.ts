import type { SegmentConditions } from '../pacing/segment-conditions';
import { KMH_PER_MS } from '../units/speed';

const DEGREES_PER_SENSITIVITY_STEP_C = 2;
const CHILL_PER_CAUSE_C = 5;
const MAX_CHILL_C = 10;
const CHILLING_HEADWIND_MS = 20 / KMH_PER_MS;
const CHILLING_RAIN_MM_PER_H = 0.5;

export function isRaining(conditions: SegmentConditions): boolean {
  return conditions.precipMmPerH > CHILLING_RAIN_MM_PER_H;
}

/** The temperature to dress for: apparent, shifted by the rider, headwind, rain and descent. */
export function computeFeltTempC(
  conditions: SegmentConditions,
  coldSensitivity: number,
  isDescending: boolean,
): number {
  const hasChillingHeadwind = -conditions.tailwindMs > CHILLING_HEADWIND_MS;
  const causeCount =
    Number(hasChillingHeadwind) + Number(isRaining(conditions)) + Number(isDescending);
  const chillC = Math.min(causeCount * CHILL_PER_CAUSE_C, MAX_CHILL_C);
  return conditions.apparentC + coldSensitivity * DEGREES_PER_SENSITIVITY_STEP_C - chillC;
}
