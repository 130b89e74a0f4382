import { expect, test } from 'vitest';

import { getEnsembleCell, getForecastCell } from './grid.ts';

test.each([
  [52.109, 5.191, '52.1,5.2'],
  [52.111, -5.189, '52.12,-5.18'],
  [-0.001, 0.001, '0,0'],
  [-90, 179.999, '-90,180'],
])('the forecast cell of %d, %d is %s', (lat, lon, expectedKey) => {
  expect(getForecastCell({ lat, lon }).key).toBe(expectedKey);
});

test('the ensemble cell is the nearest multiple of 0.25°', () => {
  expect(getEnsembleCell({ lat: 52.12, lon: 5.14 })).toMatchObject({ lat: 52, lon: 5.25 });
});
