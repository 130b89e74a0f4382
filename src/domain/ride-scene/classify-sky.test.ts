import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { classifySky } from './classify-sky';

const MIDNIGHT = Date.parse('2027-06-16T00:00:00+02:00');

test.each([
  { sky: 'clear', weather: {} },
  { sky: 'cloud', weather: { precipProb: 40 } },
  { sky: 'heat', weather: { apparentC: 34 } },
  { sky: 'frost', weather: { apparentC: -2 } },
  { sky: 'rain', weather: { precipMm: 1 } },
  { sky: 'storm', weather: { precipMm: 1, thunder: true } },
])('the sky is $sky by day in $weather', ({ sky, weather }) => {
  expect(classifySky(evaluateScenario({ weather }).verdict)).toBe(sky);
});

test('a dry ride in the dark has the night sky', () => {
  expect(classifySky(evaluateScenario({ startAt: MIDNIGHT }).verdict)).toBe('night');
});

test('a day-long ride that starts two hours before sunrise has the night sky', () => {
  const { verdict } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 200_000 }),
    startAt: Date.parse('2027-06-16T03:15:00+02:00'),
  });

  expect(classifySky(verdict)).toBe('night');
});
