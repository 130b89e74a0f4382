import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatNumber } from './format-number';

test('agrees with Intl.NumberFormat on grouping and decimals', () => {
  const reference = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.nat(), (hundredths) => {
      expect(formatNumber(hundredths / 100, 2)).toBe(reference.format(hundredths / 100));
    }),
  );
});

test('rounding carries into the thousands', () => {
  expect(formatNumber(999.96, 1)).toBe('1,000');
});

test('a negative value has a minus sign', () => {
  expect(formatNumber(-0.5, 1)).toBe('−0.5');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.4)).toBe('0');
});
