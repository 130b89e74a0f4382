import { expect, test } from 'vitest';

import { METRIC_UNITS } from '@/domain/units/units';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { describeBestRideReason } from './best-ride-reason';

const geometry = generateNorthAndBack(10_000);

test.each([
  ['Dry, feels like 16°C, hardly any wind', {}],
  ['Dry, feels like 16°C, 11 km/h tailwind on the way home', { windMs: 4 }],
  ['Rain all the way, feels like 16°C, hardly any wind', { precipMm: 2 }],
  ['The best on offer, despite heat that feels like 42°C', { apparentC: 42 }],
])('%s', (expected, weather) => {
  const { verdict } = evaluateScenario({ geometry, weather });
  expect(describeBestRideReason(verdict, METRIC_UNITS)).toBe(expected);
});
