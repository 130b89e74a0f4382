import { expect, test } from 'vitest';

import { describeEntitlement } from './describe-entitlement';

/** Already 18 June in Amsterdam. */
const expiresAt = Date.parse('2027-06-17T23:00:00Z');

test.each([
  ['none', 'No subscription'],
  ['trial', 'Free trial, until 18 Jun 2027'],
  ['active', 'Yearly plan, until 18 Jun 2027'],
  ['grace', 'Payment failed. Update it to keep your forecasts.'],
  ['expired', 'Your subscription has ended'],
] as const)('the state %s reads "%s"', (state, expected) => {
  expect(describeEntitlement({ plan: 'yearly', state, expiresAt }, 'Europe/Amsterdam')).toBe(
    expected,
  );
});
