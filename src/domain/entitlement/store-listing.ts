import type { SubscriptionPlan } from './entitlement';

/** What the app must show exactly as it is entered in the App Store and Google Play. */
export interface StoreListing {
  /** ISO 4217 code. */
  currency: string;
  prices: Record<SubscriptionPlan, number>;
  termsUrl: string | null;
  privacyPolicyUrl: string | null;
}
