import { range } from 'es-toolkit';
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

// 1 / cos(lat) is 1 at the equator, 1.6 at 52° and 2.7 at 68°.
test.each([
  { lat: 0.1, widthDeg: 0.25, expectedKey: '0,1.25' },
  { lat: 52.13, widthDeg: 0.5, expectedKey: '52.25,1' },
  { lat: -68.1, widthDeg: 0.75, expectedKey: '-68,1.5' },
])('an ensemble cell at latitude $lat is $widthDeg degrees wide', ({ lat, expectedKey }) => {
  expect(getEnsembleCell({ lat, lon: 1.2 }).key).toBe(expectedKey);
});

test('an ensemble cell at the date line has a valid longitude at every latitude', () => {
  const longitudes = range(-90, 91).map((lat) => getEnsembleCell({ lat, lon: 180 }).lon);
  expect(Math.max(...longitudes)).toBe(180);
});
