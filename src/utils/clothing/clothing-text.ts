import { intersection, upperFirst } from 'es-toolkit';

import type { ClothingPlan, LayerChange } from '@/domain/clothing/clothing-plan';
import { type Garment, GARMENTS_BY_BODY_PART } from '@/domain/clothing/garments';
import type { Units } from '@/domain/units/units';

import { GARMENT_NAMES } from './garment-names';
import { formatDistanceMarker } from '../units/format-measurement';

const TERRAIN_PREFIXES = { top: 'At the top: ', bottom: 'After the descent: ' };
const GARMENTS_HEAD_TO_FOOT = Object.values(GARMENTS_BY_BODY_PART).flat();

export function formatGarments(garments: readonly Garment[], prefix = ''): string {
  const names = intersection(GARMENTS_HEAD_TO_FOOT, garments).map(
    (garment) => GARMENT_NAMES[garment],
  );
  return upperFirst(prefix + names.join(', '));
}

export function describeLayerChange({ action, atM, garments, terrain }: LayerChange, units: Units) {
  return {
    title: `${action === 'add' ? 'Add' : 'Remove'} layer at ${formatDistanceMarker(atM, units)}`,
    detail: formatGarments(garments, terrain ? TERRAIN_PREFIXES[terrain] : ''),
  };
}

/** Why a waterproof is in the pocket. Null when it is worn from the start or not needed. */
export function describeWaterproofReason(plan: ClothingPlan, units: Units): string | null {
  if (!plan.carried.includes('waterproof')) return null;
  return plan.rainFromM === null
    ? 'Showers are possible.'
    : `Rain from ${formatDistanceMarker(plan.rainFromM, units)}.`;
}
