import type { RiderProfile, RidingPosition } from './rider-profile';
import { KMH_PER_MS } from '../units/speed';

const DRAG_AREA_M2: Record<RidingPosition, number> = {
  upright: 0.55,
  hoods: 0.4,
  drops: 0.32,
  aero: 0.25,
};
const ROLLING_RESISTANCE = 0.005;
const AIR_DENSITY_KG_PER_M3 = 1.2;
const GRAVITY_M_PER_S2 = 9.81;
const MIN_SPEED_MS = 4 / KMH_PER_MS;
const MAX_SPEED_KMH = 70;
/** Newton's method squares its error, so after a step this small under 1 mm/s remains. */
const FINAL_STEP_MS = 0.03;

type PaceProfile = Omit<RiderProfile, 'coldSensitivity' | 'carbsGPerH'>;

export interface PaceModel {
  flatPowerW: number;
  /** Half the air density times the drag area: newtons for each (m/s)² of air speed. */
  dragFactor: number;
  weightN: number;
  rollingResistance: number;
  climbingEffort: number;
  maxSpeedMs: number;
}

/** The terms of the power balance that do not depend on the wind, divided by the drag factor. */
export interface PowerBalance {
  power: number;
  resistance: number;
  maxSpeedMs: number;
}

export function createPaceModel(profile: PaceProfile): PaceModel {
  const flatSpeedMs = profile.flatSpeedKmh / KMH_PER_MS;
  const dragFactor = 0.5 * AIR_DENSITY_KG_PER_M3 * DRAG_AREA_M2[profile.position];
  const weightN = (profile.weightKg + profile.bikeKg) * GRAVITY_M_PER_S2;
  return {
    flatPowerW: (dragFactor * flatSpeedMs ** 2 + weightN * ROLLING_RESISTANCE) * flatSpeedMs,
    dragFactor,
    weightN,
    rollingResistance: ROLLING_RESISTANCE,
    climbingEffort: profile.climbingEffort,
    maxSpeedMs: Math.min(profile.descentLimitKmh, MAX_SPEED_KMH) / KMH_PER_MS,
  };
}

export function createPowerBalance(model: PaceModel, grade: number): PowerBalance {
  const powerW = model.flatPowerW * (1 + model.climbingEffort * Math.max(0, grade));
  const resistanceN = (model.weightN * (model.rollingResistance + grade)) / Math.hypot(1, grade);
  return {
    power: powerW / model.dragFactor,
    resistance: resistanceN / model.dragFactor,
    maxSpeedMs: model.maxSpeedMs,
  };
}

/**
 * Solves drag + resistance = power / speed (Martin et al., 1998) by Newton's method. The difference
 * of the two sides rises with speed and turns from concave to convex once, so the method converges
 * from any `initialSpeedMs`. This is the innermost loop of scoring, so it calls no function.
 */
export function solveSpeedMs(balance: PowerBalance, tailwindMs: number, initialSpeedMs: number) {
  const { power, resistance, maxSpeedMs } = balance;
  let speedMs = initialSpeedMs;
  if (speedMs < MIN_SPEED_MS) speedMs = MIN_SPEED_MS;
  let stepMs: number;
  do {
    const airSpeedMs = speedMs - tailwindMs;
    const absoluteAirSpeedMs = airSpeedMs < 0 ? -airSpeedMs : airSpeedMs;
    const thrust = power / speedMs;
    const netForce = thrust - resistance - airSpeedMs * absoluteAirSpeedMs;
    stepMs = netForce / (2 * absoluteAirSpeedMs + thrust / speedMs);
    if (speedMs + stepMs > maxSpeedMs) stepMs = maxSpeedMs - speedMs;
    if (speedMs + stepMs < MIN_SPEED_MS) stepMs = MIN_SPEED_MS - speedMs;
    speedMs += stepMs;
  } while (stepMs > FINAL_STEP_MS || stepMs < -FINAL_STEP_MS);
  return speedMs;
}

export function computeSpeedMs(model: PaceModel, grade: number, tailwindMs: number): number {
  return solveSpeedMs(createPowerBalance(model, grade), tailwindMs, model.maxSpeedMs / 2);
}
