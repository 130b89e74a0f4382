import { expect, test } from 'vitest';

import { describeDirectionAdvantage } from './direction-text';

test.each([
  ['scores 84, which is 6 points more', { reason: 'higher-score' }],
  ['finishes with the wind behind you', { reason: 'tailwind-home' }],
  ['is forecast to miss the thunderstorms', { reason: 'avoids-flag', flag: 'thunder' }],
] as const)('says that the other direction %s', (expected, reason) => {
  expect(describeDirectionAdvantage({ score: 84, scoreGain: 6, ...reason })).toContain(expected);
});
