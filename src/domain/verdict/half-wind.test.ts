import { expect, test } from 'vitest';

import { createRideConditions } from '@dev/fixtures/ride-conditions';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { measureHalfWind } from './half-wind';
import { appendReturnLeg } from '../route/route-direction';

const geometry = appendReturnLeg(generateGeometry({ distanceM: 10_000 }));

/** Each stretch has a wind exactly along the road. */
function measureStretches(...stretches: [lengthKm: number, tailwindMs: number][]) {
  const overrides = stretches.map(([lengthKm, tailwindMs]) => ({
    lengthKm,
    tailwindMs,
    windMs: Math.abs(tailwindMs),
  }));
  return measureHalfWind(createRideConditions(...overrides));
}

test('a south wind is a tailwind north and an equal headwind back', () => {
  const { verdict } = evaluateScenario({ geometry, weather: { windMs: 10, windDirDeg: 180 } });
  expect(verdict).toMatchObject({
    windOut: { kind: 'tailwind', tailwindMs: expect.closeTo(7.624) },
    windBack: { kind: 'headwind', tailwindMs: expect.closeTo(-7.624) },
  });
});

test.each([
  [1, 0, 'calm'],
  [2, 0, 'headwind'],
  [3, 66, 'crosswind'],
  [10, 60, 'headwind'],
  [10, 80, 'crosswind'],
  [10, 270, 'crosswind'],
])('heading north, %i m/s from %i° counts as %s', (windMs, windDirDeg, kind) => {
  expect(evaluateScenario({ weather: { windMs, windDirDeg } }).verdict.windOut.kind).toBe(kind);
});

test('a headwind on most of a half prevails at its own speed, although the mean is neutral', () => {
  expect(measureStretches([13, -3], [7, 3])).toEqual({
    kind: 'headwind',
    speedMs: expect.closeTo(3),
    distanceShare: expect.closeTo(13 / 20),
    tailwindMs: expect.closeTo((7 * 3 - 13 * 3) / 20),
  });
});

test('a headwind and a tailwind of similar length are mixed', () => {
  expect(measureStretches([11, -3], [9, 3]).kind).toBe('mixed');
});

test.each([
  [-8, 'headwind'],
  [-2, 'calm'],
])('a still half with a tailwind of %i m/s on a quarter of it counts as %s', (tailwindMs, kind) => {
  expect(measureStretches([15, 0], [5, tailwindMs]).kind).toBe(kind);
});
