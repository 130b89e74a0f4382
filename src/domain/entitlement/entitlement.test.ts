import { expect, test } from 'vitest';

import { ENTITLEMENT_STATES, isEntitled, isTrialOffered, NO_ENTITLEMENT } from './entitlement';

test('only trial, active and grace unlock the app', () => {
  const states = ENTITLEMENT_STATES.filter((state) => isEntitled({ ...NO_ENTITLEMENT, state }));

  expect(states).toEqual(['trial', 'active', 'grace']);
});

test.each([
  ['yearly', 'none', true],
  ['weekly', 'none', false],
  ['yearly', 'expired', false],
] as const)('the %s plan in the state %s has a trial: %s', (plan, state, expected) => {
  expect(isTrialOffered(plan, { ...NO_ENTITLEMENT, state })).toBe(expected);
});
