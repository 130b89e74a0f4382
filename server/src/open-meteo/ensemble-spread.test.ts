import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { computeEnsembleSpread } from './ensemble-spread.ts';

/** The spread of one hour in which member N has `values[N]`. */
function computeSpread(variable: string, values: (number | null)[]) {
  const entries = values.map((value, index) => {
    const suffix = index === 0 ? '' : `_member${String(index).padStart(2, '0')}`;
    return [variable + suffix, [value]];
  });
  return computeEnsembleSpread({ elevationM: 0, times: [0], columns: Object.fromEntries(entries) });
}

test('the wind P10 and P90 of the members 50 down to 0 are 5 and 45', () => {
  const spread = computeSpread('wind_speed_10m', range(50, -1, -1));
  expect(spread).toMatchObject({ windP10: [5], windP90: [45] });
});

test('skips members without a value', () => {
  const spread = computeSpread('temperature_2m', [null, null, ...range(-20, -9)]);
  expect(spread).toMatchObject({ tempP10: [-19], tempP90: [-11] });
});

test('has no spread with fewer than 10 members', () => {
  expect(computeSpread('wind_speed_10m', range(9))).toMatchObject({
    windP10: [null],
    windP90: [null],
  });
});
