import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeSpeedMs, createPaceModel, createPowerBalance, solveSpeedMs } from './pace-model';
import { DEFAULT_RIDER_PROFILE } from './rider-profile';

const model = createPaceModel(DEFAULT_RIDER_PROFILE);
/** (0.5 × 1.2 × 0.40 × 7.5² + 0.005 × 84 × 9.81) × 7.5 */
const FLAT_POWER_W = 132.1515;

function computeRequiredPowerW(speedMs: number, grade: number, tailwindMs: number): number {
  const slope = Math.atan(grade);
  const airSpeedMs = speedMs - tailwindMs;
  const dragN = 0.24 * airSpeedMs * Math.abs(airSpeedMs);
  return (dragN + 84 * 9.81 * (0.005 * Math.cos(slope) + Math.sin(slope))) * speedMs;
}

function solveByBisection(grade: number, tailwindMs: number): number {
  let [lowMs, highMs] = [4 / 3.6, 70 / 3.6];
  while (highMs - lowMs > 1e-6) {
    const middleMs = (lowMs + highMs) / 2;
    if (computeRequiredPowerW(middleMs, grade, tailwindMs) < FLAT_POWER_W) lowMs = middleMs;
    else highMs = middleMs;
  }
  return lowMs;
}

test('204.46 W gives 8.36 m/s in the worked example of Martin et al. (1998)', () => {
  const exampleModel = {
    ...model,
    flatPowerW: 204.46,
    dragFactor: 0.5 * 1.2234 * 0.2609,
    weightN: 90 * 9.81,
    rollingResistance: 0.0032,
  };
  expect(computeSpeedMs(exampleModel, 0.003, -2.546)).toBeCloseTo(8.36, 3);
});

test.each([
  ['upright', 170.12],
  ['hoods', 132.15],
  ['drops', 111.9],
  ['aero', 94.18],
] as const)('27 km/h on the flat in the %s position takes %f W', (position, expectedW) => {
  expect(createPaceModel({ ...DEFAULT_RIDER_PROFILE, position }).flatPowerW).toBeCloseTo(expectedW);
});

test('rides at the flat speed on the flat in still air', () => {
  expect(computeSpeedMs(model, 0, 0)).toBeCloseTo(7.5, 3);
});

test('a tailwind faster than the rider pushes up a climb', () => {
  const speedMs = computeSpeedMs(model, 0.08, 12);
  const gravityAndRollingN = (84 * 9.81 * 0.085) / Math.hypot(1, 0.08);
  expect(speedMs).toBeLessThan(12);
  expect(speedMs).toBeGreaterThan(FLAT_POWER_W / gravityAndRollingN);
});

test('clamps speed to between 4 and 70 km/h', () => {
  expect(computeSpeedMs(model, 0.25, -10) * 3.6).toBeCloseTo(4);
  expect(computeSpeedMs(model, -0.25, 10) * 3.6).toBeCloseTo(70);
});

test('descends no faster than the descent limit', () => {
  const cautiousModel = createPaceModel({ ...DEFAULT_RIDER_PROFILE, descentLimitKmh: 45 });
  expect(computeSpeedMs(cautiousModel, -0.1, 0) * 3.6).toBeCloseTo(45);
});

test.each([
  [0.05, 1.5],
  [-0.02, 1],
])('at a grade of %f, a climbing effort of 10 multiplies power by %f', (grade, factor) => {
  const climberModel = createPaceModel({ ...DEFAULT_RIDER_PROFILE, climbingEffort: 10 });
  const powerW = computeRequiredPowerW(computeSpeedMs(climberModel, grade, 0), grade, 0);
  expect(powerW / FLAT_POWER_W).toBeCloseTo(factor);
});

test('agrees with bisection to 1 mm/s for any grade, wind and initial speed', () => {
  const grades = fc.integer({ min: -300, max: 300 }).map((value) => value / 1000);
  const speeds = fc.integer({ min: -400, max: 400 }).map((value) => value / 10);
  fc.assert(
    fc.property(grades, speeds, speeds, (grade, tailwindMs, initialSpeedMs) => {
      const speedMs = solveSpeedMs(createPowerBalance(model, grade), tailwindMs, initialSpeedMs);
      expect(Math.abs(speedMs - solveByBisection(grade, tailwindMs))).toBeLessThan(0.001);
    }),
    { numRuns: 5000 },
  );
});
