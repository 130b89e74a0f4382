import { type SubscriptionPlan, TRIAL_DAYS } from '@/domain/entitlement/entitlement';
import type { StoreListing } from '@/domain/entitlement/store-listing';

export const PLAN_NAMES = { weekly: 'Weekly', yearly: 'Yearly' };
const BILLING_PERIODS = { weekly: 'week', yearly: 'year' };
const WEEKS_PER_YEAR = 52;

function formatPrice(amount: number, { currency }: StoreListing): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(amount);
}

/** "€29.99 a year". */
export function formatPlanPrice(plan: SubscriptionPlan, listing: StoreListing): string {
  return `${formatPrice(listing.prices[plan], listing)} a ${BILLING_PERIODS[plan]}`;
}

export function formatYearlyPricePerWeek(listing: StoreListing): string {
  return `${formatPrice(listing.prices.yearly / WEEKS_PER_YEAR, listing)} a week`;
}

export function describeRenewalTerms(
  plan: SubscriptionPlan,
  listing: StoreListing,
  { hasTrial }: { hasTrial: boolean },
): string {
  const trial = hasTrial ? `Free for ${TRIAL_DAYS} days, then ` : '';
  const deadline = hasTrial ? 'the trial or the paid year' : `the ${BILLING_PERIODS[plan]}`;
  return (
    `${trial}${formatPlanPrice(plan, listing)}, charged to your store account. ` +
    `Renews automatically unless you cancel in Settings at least 24 hours before ${deadline} ends.`
  );
}
