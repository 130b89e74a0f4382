import { expect, test } from 'vitest';

import { PurchaseError } from '@/domain/entitlement/purchase-error';

import { describeStoreError } from './describe-store-error';

test('a purchase failure shows the store adapter’s message', () => {
  expect(describeStoreError(new PurchaseError('failed', 'Card declined.'))).toBe('Card declined.');
});

test('an unexpected error shows advice in place of its technical message', () => {
  expect(describeStoreError(new Error('SKErrorDomain 0'))).toBe(
    'Couldn’t reach the store. Check your connection and try again.',
  );
});
