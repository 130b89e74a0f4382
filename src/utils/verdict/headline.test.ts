import { expect, test } from 'vitest';

import { summarizeStart } from '@/domain/verdict/summarize-start';
import { evaluateScenario, prepareScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';

import { getHeadline } from './headline';

test.each([
  ['the band on an ordinary ride', {}, 'Great'],
  ['a capped condition in place of the band', { precipMm: 8 }, 'Very wet'],
  ['a flag in place of a capped condition', { precipMm: 8, thunder: true }, 'Thunderstorms'],
])('names %s', (_, weather, expected) => {
  expect(getHeadline(evaluateScenario({ weather }).verdict)).toBe(expected);
  expect(getHeadline(summarizeStart(prepareScenario({ weather }), SUMMER_MORNING)!)).toBe(expected);
});
