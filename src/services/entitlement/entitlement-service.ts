import type { Entitlement, SubscriptionPlan } from '@/domain/entitlement/entitlement';

export const STORE_TIMEOUT_MILLISECONDS = 15_000;

export interface EntitlementService {
  /** Must resolve offline, from the store's receipt on the phone. */
  getEntitlement: () => Promise<Entitlement>;
  /** Rejects with a `PurchaseError`. */
  purchase: (plan: SubscriptionPlan) => Promise<Entitlement>;
  /** Rejects with a `PurchaseError`. */
  restore: () => Promise<Entitlement>;
  /** Opens the store's subscription page. */
  manage: () => Promise<void>;
}
