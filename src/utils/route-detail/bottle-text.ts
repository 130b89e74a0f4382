import { BOTTLE_CAGE_COUNT, BOTTLE_ML, type FuelPlan } from '@/domain/fuel/fuel-plan';
import type { Units } from '@/domain/units/units';

import { formatDistance, formatFluid } from '../units/format-measurement';

/** When the stops leave more bottles than fit on a bike, the advice is how often to refill. */
export function describeBottles({ carriedBottleCount, bottleCageRangeM }: FuelPlan, units: Units) {
  const size = `${formatFluid(BOTTLE_ML, units)} each.`;
  if (carriedBottleCount <= BOTTLE_CAGE_COUNT) {
    return { title: `Bottles to carry: ${carriedBottleCount}`, subtitle: size };
  }
  return {
    title: `Bottles to carry: ${BOTTLE_CAGE_COUNT}, with refills`,
    subtitle: `${size} Refill about every ${formatDistance(bottleCageRangeM, units)}, or you’d need ${carriedBottleCount}.`,
  };
}
