import { expect, test } from 'vitest';

import { createGridPosition, createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { generateGeometry, movePosition } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { buildLineIndex, findLinePassages } from './line-index';
import type { Position, RouteGeometry } from './route-geometry';

function findPassageDistancesM({ points }: RouteGeometry, position: Position) {
  const index = runToCompletion(buildLineIndex(points));
  return findLinePassages(index, position).map(({ distanceM }) => Math.round(distanceM));
}

const straightLine = createPolygonGeometry([0, 0], [0, 10_000]);

test('a position within 100 m of the line is found, however far from its vertices', () => {
  expect(findPassageDistancesM(straightLine, createGridPosition([99, 2750]))).toEqual([2750]);
});

test('a position over 100 m from the line is not found', () => {
  expect(findPassageDistancesM(straightLine, createGridPosition([101, 2750]))).toEqual([]);
});

test.each([4980, 5000, 5020])(
  'the edges on both sides of a vertex give one passage at %d m',
  (atM) => {
    expect(findPassageDistancesM(straightLine, createGridPosition([10, atM]))).toEqual([atM]);
  },
);

test('an out-and-back passes twice, even just before its turn', () => {
  const geometry = createPolygonGeometry([0, 0], [0, 1000], [0, 0]);

  expect(findPassageDistancesM(geometry, createGridPosition([0, 970]))).toEqual([970, 1030]);
});

test.each([
  { crossing: 'the date line', start: { lat: -16.8, lon: 179.99 }, bearingDeg: 90 },
  { crossing: 'the pole', start: { lat: 89.99, lon: 0 }, bearingDeg: 0 },
])('a line is found after it crosses $crossing', ({ start, bearingDeg }) => {
  const geometry = generateGeometry({ start, bearingDeg, distanceM: 4000, spacingM: 4000 });

  expect(findPassageDistancesM(geometry, movePosition(start, bearingDeg, 1200))).toEqual([1200]);
});
