import { expect, test } from 'vitest';

import { parseDecimal } from './parse-decimal';

test.each([
  ['72', 72],
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 72,50 ', 72.5],
  ['72,', 72],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1250,125', 1250.125],
  ['−3', -3],
  ['７２．５', 72.5],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ value: expected, error: null });
});

test.each(['', ' ', ',', '72 kg', '7 2', '1e3', '0x10', 'Infinity', '1.250,5', '1,2,3'])(
  'refuses "%s"',
  (text) => {
    expect(parseDecimal(text)).toEqual({
      value: null,
      error: 'Enter a number, such as 12 or 12.5.',
    });
  },
);

test.each(['1,250', '1.250'])('refuses the ambiguous "%s" and names both readings', (text) => {
  expect(parseDecimal(text)).toEqual({
    value: null,
    error: 'Is that 1250 or 1.25? Enter one of those.',
  });
});

test('never suggests a reading that is itself ambiguous', () => {
  expect(parseDecimal('7,254').error).toBe('Is that 7254 or 7.25? Enter one of those.');
});
