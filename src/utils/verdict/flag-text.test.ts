import { expect, test } from 'vitest';

import { METRIC_UNITS } from '@/domain/units/units';
import { evaluateScenario, type RideScenario } from '@dev/fixtures/ride-scenario';

import { describeFlag } from './flag-text';

function describeFirstFlag(weather: RideScenario['weather']) {
  const { verdict } = evaluateScenario({ weather });
  return describeFlag(verdict.flags[0], verdict, METRIC_UNITS, true);
}

test.each([
  ['Risk of lightning', { thunder: true }],
  ['Gusts of 54 km/h', { gustMs: 15 }],
  ['Risk of ice', { tempC: 1, precipMm: 0.2 }],
  ['Feels like −4°C', { apparentC: -4 }],
])('names the danger "%s"', (expected, weather) => {
  expect(describeFirstFlag(weather).title).toBe(expected);
});

test("says where and, in the route's zone, when a flag applies", () => {
  const { detail } = describeFirstFlag(({ lat }) => ({ thunder: lat > 52.07 && lat < 52.11 }));
  expect(detail).toContain('From km 8 to km 13, 10:16 to 10:27.');
});
