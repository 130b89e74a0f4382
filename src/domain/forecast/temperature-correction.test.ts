import { expect, test } from 'vitest';

import { computeTempCorrectionC } from './temperature-correction';

test('air cools by 6.5 °C for each kilometre of height', () => {
  expect(computeTempCorrectionC(100, 500)).toBeCloseTo(-2.6);
});

test('the correction is at most 5 °C either way', () => {
  expect([computeTempCorrectionC(0, 2000), computeTempCorrectionC(2000, 0)]).toEqual([-5, 5]);
});

test('there is no correction when either elevation is missing', () => {
  expect([computeTempCorrectionC(null, 500), computeTempCorrectionC(500, null)]).toEqual([0, 0]);
});
