import { expect, test } from 'vitest';

import { createFitTransform, listTransformsAlong, offsetPolyline } from './polyline';

const RIGHTWARDS = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
];

test('fits a line due north into the middle of a frame, pointing up', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0, y: 5000 },
  ];

  expect(points.map(createFitTransform(points, { x: 10, y: 10, width: 100, height: 50 }))).toEqual([
    { x: 60, y: 60 },
    { x: 60, y: 10 },
  ]);
});

test('one offset puts a line and its reverse on opposite sides', () => {
  expect(offsetPolyline(RIGHTWARDS, 4).map(({ y }) => y)).toEqual([4, 4]);
  expect(offsetPolyline(RIGHTWARDS.toReversed(), 4).map(({ y }) => y)).toEqual([-4, -4]);
});

test('spaces arrows evenly, in the direction of travel', () => {
  expect(listTransformsAlong(RIGHTWARDS.toReversed(), 50)).toEqual([
    'translate(87.5 0) rotate(180)',
    'translate(37.5 0) rotate(180)',
  ]);
});
