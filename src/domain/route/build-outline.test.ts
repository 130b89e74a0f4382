import { expect, test } from 'vitest';

import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { buildOutline } from './build-outline';

test('a long loop keeps at most 60 positions, and stays closed', () => {
  const outline = buildOutline(generateGeometry({ shape: 'loop', distanceM: 200_000 }).points);

  expect(outline.length).toBeGreaterThan(20);
  expect(outline.length).toBeLessThanOrEqual(60);
  expect(outline.at(-1)).toEqual(outline[0]);
});

test('a straight line across the date line keeps only its ends', () => {
  expect(
    buildOutline(generateTrack({ start: { lat: -16.8, lon: 179.9 }, bearingDeg: 90 })),
  ).toHaveLength(2);
});

test('no positions give an empty outline', () => {
  expect(buildOutline([])).toEqual([]);
});
