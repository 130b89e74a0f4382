import { expect, test } from 'vitest';

import { US_UNITS } from '@/domain/units/units';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { describeDeduction } from './deduction-text';

test.each([
  ['Wind', 'Headwind averages 17 mph over the whole route.', { weather: { windMs: 10 } }],
  ['Wind', 'Headwind averages under 1 mph over the whole route.', { weather: { windMs: 0.2 } }],
  ['Gusts', 'The strongest reaches 29 mph.', { weather: { gustMs: 13 } }],
  ['Rain', '0.1 in expected on the ride.', { weather: { precipMm: 2.54, precipProb: null } }],
  [
    'Rain',
    '0.1 in expected on the ride, with up to an 80% chance of rain.',
    { weather: { precipMm: 2.54, precipProb: 80 } },
  ],
  [
    'Rain',
    'Forecast dry, but with up to a 20% chance of a shower.',
    { weather: { precipProb: 20 } },
  ],
  ['Temperature', 'Feels like 41°F. Ideal is 50°F to 72°F.', { weather: { apparentC: 5 } }],
  [
    'Darkness',
    '37 min of riding between sunset and sunrise.',
    { geometry: generateGeometry({ distanceM: 17_000 }), startAt: Date.parse('2027-06-15') },
  ],
  [
    'Forecast certainty',
    'Wind forecasts differ by about 9 mph.',
    { weather: { ensembleWindP90: 4 } },
  ],
])('%s: %s', (title, detail, scenario) => {
  const { verdict } = evaluateScenario(scenario);
  expect(describeDeduction(verdict.deductions[0], verdict, US_UNITS)).toEqual({ title, detail });
});
