import { describe, expect, test } from 'vitest';

import { computeBearingDeg, computeDistanceM, interpolatePosition, wrapAngleDeg } from './geodesy';

// GeographicLib's values on a sphere of radius 6,371,008.8 m.
describe.each([
  {
    line: 'Flinders Peak to Buninyong',
    from: { lat: -37.951_033_42, lon: 144.424_867_89 },
    to: { lat: -37.652_821_14, lon: 143.926_495_53 },
    distanceM: 54_925.5,
    bearingDeg: 306.984,
  },
  {
    line: 'due north',
    from: { lat: 52, lon: 5 },
    to: { lat: 52.36, lon: 5 },
    distanceM: 40_030.23,
    bearingDeg: 0,
  },
  {
    line: 'across the date line',
    from: { lat: 0, lon: 179.5 },
    to: { lat: 0, lon: -179.5 },
    distanceM: 111_195.08,
    bearingDeg: 90,
  },
])('$line', ({ from, to, distanceM, bearingDeg }) => {
  test('has the reference distance', () => {
    expect(computeDistanceM(from, to)).toBeCloseTo(distanceM, 1);
  });

  test('has the reference initial bearing', () => {
    expect(computeBearingDeg(from, to)).toBeCloseTo(bearingDeg, 3);
  });
});

test('antipodal positions are half the circumference apart', () => {
  expect(computeDistanceM({ lat: 12, lon: 0 }, { lat: -12, lon: 180 })).toBeCloseTo(
    Math.PI * 6_371_008.8,
    0,
  );
});

test('interpolation takes the short way across the date line', () => {
  expect(interpolatePosition({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.75).lon).toBeCloseTo(
    -179.5,
  );
});

test('interpolation between opposite meridians passes over the pole', () => {
  expect(interpolatePosition({ lat: 89, lon: 0 }, { lat: 89, lon: 180 }, 0.5).lat).toBeCloseTo(90);
});

test.each([
  [350, -10],
  [-190, 170],
  [45, 45],
])('%d° wraps to %d°', (angleDeg, expectedDeg) => {
  expect(wrapAngleDeg(angleDeg)).toBe(expectedDeg);
});
