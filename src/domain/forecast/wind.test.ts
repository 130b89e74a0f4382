import { expect, test } from 'vitest';

import { classifyWind } from './wind';

test.each([
  [1.01, 'tailwind'],
  [1, 'neutral'],
  [-1, 'neutral'],
  [-1.01, 'headwind'],
])('an along-track wind of %f m/s is %s', (tailwindMs, expected) => {
  expect(classifyWind(tailwindMs)).toBe(expected);
});
