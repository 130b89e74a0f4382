import { secondsInMinute } from 'date-fns/constants';
import { round, sumBy } from 'es-toolkit';

import { type ClothingBand, getClothingBand } from './clothing-band';
import { computeFeltTempC, isRaining } from './felt-temperature';
import { findLongSlopes, type Slope } from './long-slopes';
import type { IncrementalTask } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';

/** A band changes only this far past its boundary, so that the plan does not alternate. */
const HYSTERESIS_C = 1;
const MIN_CHANGE_DURATION_S = 15 * secondsInMinute;
const SEGMENTS_PER_STEP = 1000;

export interface BandChange {
  conditions: SegmentConditions;
  fromBand: ClothingBand;
  toBand: ClothingBand;
  terrain: 'top' | 'bottom' | null;
}

interface Exposure {
  conditions: SegmentConditions;
  feltTempC: number;
  isClimbing: boolean;
  isDescending: boolean;
}

function markSlopeSegments(slopes: Slope[], segmentCount: number): Uint8Array {
  const marks = new Uint8Array(segmentCount);
  for (const slope of slopes) marks.fill(1, slope.firstIndex, slope.lastIndex + 1);
  return marks;
}

function listExposures(rideConditions: SegmentConditions[], coldSensitivity: number): Exposure[] {
  const segments = rideConditions.map((conditions) => conditions.segment);
  const climbMarks = markSlopeSegments(findLongSlopes(segments, 'climb'), rideConditions.length);
  const descentMarks = markSlopeSegments(
    findLongSlopes(segments, 'descent'),
    rideConditions.length,
  );
  return rideConditions.map((conditions, index) => {
    const isDescending = descentMarks[index] === 1;
    const feltTempC = computeFeltTempC(conditions, coldSensitivity, isDescending);
    return { conditions, feltTempC, isClimbing: climbMarks[index] === 1, isDescending };
  });
}

/** The next 15 min of riding from `index`, or the whole of a shorter descent that starts there. */
function getPeriodAhead(exposures: Exposure[], index: number) {
  const isDescentStart = exposures[index]?.isDescending && !exposures[index - 1]?.isDescending;
  const period: Exposure[] = [];
  let durationS = 0;
  for (let exposure = exposures[index]; exposure; exposure = exposures[index + period.length]) {
    period.push(exposure);
    durationS += exposure.conditions.durationS;
    const isWholeDescent = isDescentStart && !exposures[index + period.length]?.isDescending;
    if (isWholeDescent || durationS >= MIN_CHANGE_DURATION_S) return { period, isComplete: true };
  }
  return { period, isComplete: false };
}

function getMeanBand(period: Exposure[]): ClothingBand {
  const degreeSeconds = sumBy(period, (item) => item.feltTempC * item.conditions.durationS);
  const meanTempC = degreeSeconds / sumBy(period, (item) => item.conditions.durationS);
  // Rounded, so that summation error cannot move a steady 15 °C below its boundary.
  return getClothingBand(round(meanTempC, 2));
}

/** 1 if `exposure` is clearly warmer than `band`, −1 if clearly colder, else 0. */
function compareWithBand(exposure: Exposure, band: ClothingBand): number {
  if (getClothingBand(exposure.feltTempC - HYSTERESIS_C) > band) return 1;
  return getClothingBand(exposure.feltTempC + HYSTERESIS_C) < band ? -1 : 0;
}

/** A rider stays warm on a climb, and does not undress on a descent. */
function isChangeDeferred(exposure: Exposure, band: ClothingBand, direction: number): boolean {
  if (direction > 0) return exposure.isDescending;
  const isTwoBandsColder = band - getClothingBand(exposure.feltTempC + HYSTERESIS_C) >= 2;
  return exposure.isClimbing && !isRaining(exposure.conditions) && !isTwoBandsColder;
}

function getTerrain(previous: Exposure | undefined, current: Exposure): BandChange['terrain'] {
  if (previous?.isDescending) return current.isDescending ? null : 'bottom';
  return current.isDescending || (previous?.isClimbing && !current.isClimbing) ? 'top' : null;
}

/** The band to start in, and each change of band that is worth stopping for. */
export function* findBandChanges(
  rideConditions: SegmentConditions[],
  coldSensitivity: number,
): IncrementalTask<{ startBand: ClothingBand; changes: BandChange[] }> {
  const exposures = listExposures(rideConditions, coldSensitivity);
  const startBand = getMeanBand(getPeriodAhead(exposures, 0).period);
  const changes: BandChange[] = [];
  let band = startBand;

  for (const [index, exposure] of exposures.entries()) {
    if (index % SEGMENTS_PER_STEP === 0) yield;
    const direction = compareWithBand(exposure, band);
    if (direction === 0 || isChangeDeferred(exposure, band, direction)) continue;
    const { period, isComplete } = getPeriodAhead(exposures, index);
    if (!isComplete || period.some((item) => compareWithBand(item, band) !== direction)) continue;

    const toBand = getMeanBand(period);
    const terrain = getTerrain(exposures[index - 1], exposure);
    changes.push({ conditions: exposure.conditions, fromBand: band, toBand, terrain });
    band = toBand;
  }
  return { startBand, changes };
}
