import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { PurchaseError } from '@/domain/entitlement/purchase-error';

import type { EntitlementService } from './entitlement-service';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function rejectAsUnavailable() {
  return Promise.reject(
    new PurchaseError('failed', 'Purchases are not available in this version of Ridevane.'),
  );
}

/** Grants nothing, because the app has no billing library. See docs/release.md. */
export const deviceEntitlementService: EntitlementService = {
  getEntitlement: () => Promise.resolve(NO_ENTITLEMENT),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manage: async () => {
    await openURL(SUBSCRIPTIONS_URL);
  },
};
