import { expect, test } from 'vitest';

import { findLongSlopes } from './long-slopes';

const createSegments = (...stretches) =>
  stretches.flatMap(([lengthKm, grade]) =>
    Array.from({ length: lengthKm * 10 }, () => ({ grade, lengthM: 100 })),
  );

test('a descent of 200 m at 5% is found without the flat around it', () => {
  const segments = createSegments([5, 0], [4, -0.05], [20, -0.002]);
  expect(findLongSlopes(segments, 'descent')).toEqual([{ firstIndex: 50, lastIndex: 89 }]);
});

test('a descent of 140 m is too low', () => {
  expect(findLongSlopes(createSegments([2, -0.07]), 'descent')).toEqual([]);
});

test('a descent of 400 m at 2% is too gentle', () => {
  expect(findLongSlopes(createSegments([20, -0.02]), 'descent')).toEqual([]);
});

test('a rise of 25 m does not split a descent', () => {
  const segments = createSegments([2, -0.06], [0.5, 0.05], [2, -0.06]);
  expect(findLongSlopes(segments, 'descent')).toEqual([{ firstIndex: 0, lastIndex: 44 }]);
});

test('a rise of 35 m splits a descent', () => {
  const segments = createSegments([3, -0.06], [0.5, 0.07], [3, -0.06]);
  expect(findLongSlopes(segments, 'descent')).toHaveLength(2);
});

test('a climb is found by the same thresholds', () => {
  const segments = createSegments([4, 0.05], [4, -0.05]);
  expect(findLongSlopes(segments, 'climb')).toEqual([{ firstIndex: 0, lastIndex: 39 }]);
});
