import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import type { PassageStop } from '../pacing/passage-plan';
import type { SegmentConditions } from '../pacing/segment-conditions';

export const BOTTLE_ML = 750;
export const BOTTLE_CAGE_COUNT = 2;
const BASE_FLUID_ML_PER_H = 500;
const HEAT_THRESHOLD_C = 20;
const HEAT_FLUID_ML_PER_H_PER_C = 150 / 5;
const SODIUM_MG_PER_ML = 0.5;
/** A shorter stop is a traffic light, which has no tap. */
export const MIN_WATER_STOP_DURATION_S = 5 * secondsInMinute;

type FuelStop = Pick<PassageStop, 'segmentIndex' | 'durationS'>;

export interface FuelNeed {
  toM: number;
  movingTimeS: number;
  carbsG: number;
  fluidMl: number;
  sodiumMg: number;
  bottleCount: number;
}

interface FuelLeg extends FuelNeed {
  /** Duration of the stop that ends this leg. Null on the last leg. */
  refillDurationS: number | null;
}

export interface FuelPlan {
  legs: FuelLeg[];
  total: FuelNeed;
  /** The most bottles needed between two stops that are long enough to find water. */
  carriedBottleCount: number;
  /** The mean distance that full bottle cages last. */
  bottleCageRangeM: number;
}

function computeFluidMl({ tempC, durationS }: SegmentConditions): number {
  const heatMlPerH = Math.max(0, tempC - HEAT_THRESHOLD_C) * HEAT_FLUID_ML_PER_H_PER_C;
  return ((BASE_FLUID_ML_PER_H + heatMlPerH) * durationS) / secondsInHour;
}

function computeFuelNeed(stretch: SegmentConditions[], carbsGPerH: number): FuelNeed {
  const fromM = stretch[0]?.segment.startDistanceM ?? 0;
  const movingTimeS = sumBy(stretch, (conditions) => conditions.durationS);
  const fluidMl = Math.round(sumBy(stretch, computeFluidMl));
  return {
    toM: fromM + sumBy(stretch, (conditions) => conditions.segment.lengthM),
    movingTimeS,
    carbsG: Math.round((carbsGPerH * movingTimeS) / secondsInHour),
    fluidMl,
    sodiumMg: Math.round(fluidMl * SODIUM_MG_PER_ML),
    bottleCount: Math.ceil(fluidMl / BOTTLE_ML),
  };
}

/** Joins stops at one segment, and drops those at which the rider is late and rides straight on. */
function mergeStops(stops: FuelStop[]): FuelStop[] {
  const durationsBySegment = new Map<number, number>();
  for (const { segmentIndex, durationS } of stops) {
    durationsBySegment.set(segmentIndex, (durationsBySegment.get(segmentIndex) ?? 0) + durationS);
  }
  return [...durationsBySegment]
    .map(([segmentIndex, durationS]) => ({ segmentIndex, durationS }))
    .filter(({ durationS }) => durationS > 0);
}

function splitAtStops(
  rideConditions: SegmentConditions[],
  stops: FuelStop[],
  carbsGPerH: number,
): FuelLeg[] {
  const firstIndexes = [0, ...stops.map((stop) => stop.segmentIndex)];
  return firstIndexes.map((firstIndex, legIndex) => ({
    ...computeFuelNeed(rideConditions.slice(firstIndex, firstIndexes[legIndex + 1]), carbsGPerH),
    refillDurationS: stops[legIndex]?.durationS ?? null,
  }));
}

export function planFuel(
  rideConditions: SegmentConditions[],
  stops: FuelStop[],
  carbsGPerH: number,
): FuelPlan {
  const refills = mergeStops(stops);
  const waterStops = refills.filter((stop) => stop.durationS >= MIN_WATER_STOP_DURATION_S);
  const legsBetweenWater = splitAtStops(rideConditions, waterStops, carbsGPerH);
  const total = computeFuelNeed(rideConditions, carbsGPerH);
  return {
    legs: splitAtStops(rideConditions, refills, carbsGPerH),
    total,
    carriedBottleCount: Math.max(1, ...legsBetweenWater.map((leg) => leg.bottleCount)),
    bottleCageRangeM: (total.toM * BOTTLE_CAGE_COUNT * BOTTLE_ML) / total.fluidMl,
  };
}
