import { expect, test } from 'vitest';

import { getScoreBand } from './score-band';

test.each([
  [90, 100, 'great'],
  [80, 89, 'good'],
  [65, 79, 'fair'],
  [50, 64, 'poor'],
  [0, 49, 'bad'],
])('scores from %i to %i are %s', (lowest, highest, band) => {
  expect([getScoreBand(lowest), getScoreBand(highest)]).toEqual([band, band]);
});
