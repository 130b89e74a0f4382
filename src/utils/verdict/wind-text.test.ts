import { expect, test } from 'vitest';

import { METRIC_UNITS } from '@/domain/units/units';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';

import {
  describeCrosswind,
  describeStretchWind,
  describeWindCost,
  getHalfLabels,
} from './wind-text';

test('a one-way route has halves where a closed one has out and back', () => {
  expect(getHalfLabels('oneway')).toEqual({ out: 'First half', back: 'Second half' });
  expect(getHalfLabels('loop')).toEqual({ out: 'Out', back: 'Back' });
});

test('a half shows the name and the speed of its wind', () => {
  const wind = { kind: 'headwind', speedMs: 5, distanceRatio: 0.6, tailwindMs: -2 } as const;
  expect(describeStretchWind(wind, METRIC_UNITS)).toEqual({ label: 'Headwind', speed: '18 km/h' });
});

test.each([
  [720, 'The wind costs you 12 min compared with still air.'],
  [-300, 'The wind saves you 5 min compared with still air.'],
  [59, null],
  [null, null],
])('a wind cost of %s s reads: %s', (windCostS, expected) => {
  expect(describeWindCost({ ...evaluateScenario().verdict, windCostS })).toBe(expected);
});

test('a crosswind names its strength, side, length, start and gusts', () => {
  const extent = { fromM: 12_000, toM: 15_500, fromAt: 0, toAt: 0 };
  const stretch = { ...extent, maxCrosswindMs: 7.5, maxGustMs: 15, side: 'left' } as const;
  expect(describeCrosswind(stretch, METRIC_UNITS)).toBe(
    'Crosswind of up to 27 km/h from your left for 3.5 km after km 12, gusting 54 km/h.',
  );
});
