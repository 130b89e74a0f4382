import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { measureHalfWind } from './half-wind';
import { appendReturnLeg } from '../route/route-direction';

const geometry = appendReturnLeg(generateGeometry({ distanceM: 10_000 }));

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
  [10, 60, 'headwind'],
  [10, 80, 'crosswind'],
  [10, 270, 'crosswind'],
])('heading north, %i m/s from %i° counts as %s', (windMs, windDirDeg, kind) => {
  expect(evaluateScenario({ weather: { windMs, windDirDeg } }).verdict.windOut.kind).toBe(kind);
});

test('headwind and tailwind that cancel out are mixed, not calm', () => {
  const { conditions } = evaluateScenario({ geometry, weather: { windMs: 10 } });
  expect(measureHalfWind(conditions).kind).toBe('mixed');
});
