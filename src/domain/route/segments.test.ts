import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { splitIntoSegments } from '@dev/fixtures/segments';
import { generateGeometry } from '@dev/fixtures/tracks';

test.each([
  { distanceM: 50, expectedLengthsM: [50] },
  { distanceM: 200, expectedLengthsM: [100, 100] },
  { distanceM: 230, expectedLengthsM: [100, 100, 30] },
])('$distanceM m splits into $expectedLengthsM', ({ distanceM, expectedLengthsM }) => {
  const segments = splitIntoSegments(generateGeometry({ distanceM }));

  expect(segments.map((segment) => segment.lengthM)).toEqual(expectedLengthsM);
});

test('a segment around a corner has the bearing of its chord', () => {
  const [segment] = splitIntoSegments(createPolygonGeometry([0, 0], [0, 50], [50, 50]));

  expect(segment.bearingDeg).toBeCloseTo(45, 0);
});

test('a steady climb has its grade up to both ends', () => {
  const segments = splitIntoSegments(
    generateGeometry({ distanceM: 2000, getElevationM: (atM) => atM * 0.06 }),
  );

  expect(segments.map((segment) => segment.grade)).toEqual(
    segments.map(() => expect.closeTo(0.06, 4)),
  );
});

test('a 10 m step in elevation is spread over 500 m', () => {
  const segments = splitIntoSegments(
    generateGeometry({ distanceM: 3000, getElevationM: (atM) => (atM < 1025 ? 100 : 110) }),
  );

  expect(Math.max(...segments.map((segment) => segment.grade))).toBeCloseTo(10 / 500, 4);
});

test('a route without elevation is flat', () => {
  expect(splitIntoSegments(generateGeometry())[5]).toMatchObject({ grade: 0, elevationM: null });
});

test('any route, anywhere, has finite segments that add up to its distance', () => {
  const trackOptions = fc.record({
    shape: fc.constantFrom('straight', 'oneway', 'loop', 'outback'),
    distanceM: fc.constantFrom(50, 1234, 12_000),
    start: fc.record({
      lat: fc.constantFrom(-90, -45, 0, 89.999),
      lon: fc.constantFrom(-180, 5, 179.999),
    }),
    bearingDeg: fc.nat(359),
    spacingM: fc.constant(10),
    ascentMPerKm: fc.nat(50),
  });

  fc.assert(
    fc.property(trackOptions, (options) => {
      const segments = splitIntoSegments(generateGeometry(options));

      expect(sumBy(segments, (segment) => segment.lengthM)).toBe(options.distanceM);
      expect(segments.flatMap(Object.values).every(Number.isFinite)).toBe(true);
    }),
  );
});
