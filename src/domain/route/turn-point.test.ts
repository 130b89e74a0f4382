import { expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';

test('the turn is the point farthest from the start', () => {
  const { points, turnIndex } = createPolygonGeometry([0, 0], [0, 4000], [3000, 0], [0, 0]);

  expect(points[turnIndex].distanceM).toBe(4000);
});

test('the turn is the midpoint when the farthest point is past 70% of the distance', () => {
  const { points, turnIndex } = createPolygonGeometry([0, 0], [0, 8000], [0, 6000]);

  expect(points[turnIndex].distanceM).toBe(5000);
});
