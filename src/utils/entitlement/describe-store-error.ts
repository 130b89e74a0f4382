import { TimeoutError } from 'es-toolkit';

import { PurchaseError } from '@/domain/entitlement/purchase-error';

/** Null for a cancellation, which needs no message. */
export function describeStoreError(error: Error): string | null {
  if (error instanceof PurchaseError) return error.code === 'cancelled' ? null : error.message;
  if (error instanceof TimeoutError) {
    return 'The store did not answer in time. If you have paid, Ridevane unlocks by itself.';
  }
  return 'Couldn’t reach the store. Check your connection and try again.';
}
