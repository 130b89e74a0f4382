import { expect, test } from 'vitest';

import { createRideConditions } from '@dev/fixtures/ride-conditions';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { measureStretchWind } from './stretch-wind';

const geometry = generateNorthAndBack(10_000);

/** Each part has a wind exactly along the road. */
function measureParts(...parts: [lengthKm: number, tailwindMs: number][]) {
  const overrides = parts.map(([lengthKm, tailwindMs]) => ({
    lengthKm,
    tailwindMs,
    windMs: Math.abs(tailwindMs),
  }));
  return measureStretchWind(createRideConditions(...overrides));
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

test('a headwind on most of a stretch prevails at its own speed, although the mean is neutral', () => {
  expect(measureParts([13, -3], [7, 3])).toEqual({
    kind: 'headwind',
    speedMs: expect.closeTo(3),
    distanceRatio: expect.closeTo(13 / 20),
    tailwindMs: expect.closeTo((7 * 3 - 13 * 3) / 20),
  });
});

test('a headwind and a tailwind of similar length are mixed', () => {
  expect(measureParts([11, -3], [9, 3]).kind).toBe('mixed');
});

test.each([
  [-8, 'headwind'],
  [-2, 'calm'],
])(
  'a still stretch with a tailwind of %i m/s on a quarter of it counts as %s',
  (tailwindMs, kind) => {
    expect(measureParts([15, 0], [5, tailwindMs]).kind).toBe(kind);
  },
);
