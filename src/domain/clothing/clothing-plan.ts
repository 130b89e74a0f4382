import { difference, uniq } from 'es-toolkit';

import { type BandChange, findBandChanges } from './band-changes';
import { CLOTHING_BANDS, type ClothingBand } from './clothing-band';
import { isRaining } from './felt-temperature';
import { BASE_OUTFITS, COLD_START_SUBSTITUTES, type Garment, POCKET_LAYERS } from './garments';
import type { IncrementalTask } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';

/** From this chance of rain, a waterproof is carried even on a dry forecast. */
const SHOWER_PROBABILITY_PERCENT = 50;
const OVERSHOES_BAND = 1;
const COLD_START_BAND = 2;

export interface LayerChange {
  action: 'add' | 'remove';
  atM: number;
  garments: Garment[];
  terrain: BandChange['terrain'];
}

export interface ClothingPlan {
  wornAtStart: Garment[];
  carried: Garment[];
  layerChanges: LayerChange[];
  /** Where rain first calls for the waterproof. */
  rainFromM: number | null;
  needsLights: boolean;
}

interface RideKit {
  startBand: ClothingBand;
  warmestBand: ClothingBand;
  hasWaterproof: boolean;
}

function listGarments(band: ClothingBand, { startBand, warmestBand, hasWaterproof }: RideKit) {
  const layers = CLOTHING_BANDS.slice(band, warmestBand)
    .flatMap((layerBand) => POCKET_LAYERS[layerBand])
    // Overshoes are worth wearing from a cold start, but not putting on for one descent.
    .filter((garment) => garment !== 'overshoes' || startBand <= OVERSHOES_BAND)
    // A waterproof also stops the wind, so one jacket is enough.
    .map((garment) => (garment === 'wind-jacket' && hasWaterproof ? 'waterproof' : garment));
  const garments = uniq([...BASE_OUTFITS[warmestBand], ...layers]).filter(
    (garment) => garment !== 'mitts' || !layers.includes('long-gloves'),
  );
  return startBand <= COLD_START_BAND
    ? garments.map((garment) => COLD_START_SUBSTITUTES[garment] ?? garment)
    : garments;
}

export function* buildClothingPlan(
  rideConditions: SegmentConditions[],
  coldSensitivity: number,
): IncrementalTask<ClothingPlan> {
  const { startBand, changes } = yield* findBandChanges(rideConditions, coldSensitivity);
  const bands = [startBand, ...changes.map((change) => change.toBand)];
  const warmestBand = Math.max(...bands) as ClothingBand;
  const firstRain = rideConditions.find(isRaining);
  const hasWaterproof =
    firstRain !== undefined ||
    rideConditions.some(
      ({ precipProb }) => precipProb !== null && precipProb >= SHOWER_PROBABILITY_PERCENT,
    );

  const listWorn = (band: ClothingBand, isWet: boolean) => {
    const garments = listGarments(band, { startBand, warmestBand, hasWaterproof });
    return isWet ? uniq<Garment>([...garments, 'waterproof']) : garments;
  };
  const buildLayerChange = ({ conditions, fromBand, toBand, terrain }: BandChange): LayerChange => {
    const before = listWorn(fromBand, isRaining(conditions));
    const after = listWorn(toBand, isRaining(conditions));
    const isWarmer = toBand > fromBand;
    return {
      action: isWarmer ? 'remove' : 'add',
      atM: conditions.segment.startDistanceM,
      garments: isWarmer ? difference(before, after) : difference(after, before),
      terrain,
    };
  };

  const wornAtStart = listWorn(startBand, firstRain === rideConditions[0]);
  const allGarments = uniq(bands.flatMap((band) => listWorn(band, hasWaterproof)));
  return {
    wornAtStart,
    carried: difference(allGarments, wornAtStart),
    layerChanges: changes.map(buildLayerChange),
    rainFromM: firstRain?.segment.startDistanceM ?? null,
    needsLights: rideConditions.some((conditions) => conditions.isDark),
  };
}
