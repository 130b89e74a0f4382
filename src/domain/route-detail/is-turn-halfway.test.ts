import { expect, test } from 'vitest';

import { isTurnHalfway } from './is-turn-halfway';

test.each([
  { loop: 'oneway', turnM: 50_100, expected: true },
  { loop: 'oneway', turnM: 63_000, expected: false },
  { loop: 'outback', turnM: 50_000, expected: false },
] as const)('is $expected at $turnM m of a 100 km $loop route', ({ loop, turnM, expected }) => {
  expect(isTurnHalfway({ loop, distanceM: 100_000 }, turnM)).toBe(expected);
});
