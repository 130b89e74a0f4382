export type SubscriptionPlan = 'weekly' | 'yearly';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

export interface Entitlement {
  plan: SubscriptionPlan | 'none';
  /** `grace` is the period in which the store retries a failed renewal. */
  state: EntitlementState;
  expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = { plan: 'none', state: 'none', expiresAt: null };

export const TRIAL_DAYS = 3;

/** The store decides the state. `expiresAt` is not compared, as the phone's clock may be wrong. */
export function isEntitled({ state }: Entitlement): boolean {
  return state === 'trial' || state === 'active' || state === 'grace';
}

/** The stores grant the yearly plan's trial to first-time subscribers only. */
export function isTrialOffered(plan: SubscriptionPlan, { state }: Entitlement): boolean {
  return plan === 'yearly' && state === 'none';
}
