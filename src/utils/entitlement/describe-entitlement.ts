import type { Entitlement } from '@/domain/entitlement/entitlement';

import { PLAN_NAMES } from './describe-plan';
import { formatFullDate } from '../format-time';

export function describeEntitlement({ plan, state, expiresAt }: Entitlement, timeZone: string) {
  if (state === 'expired') return 'Your subscription has ended';
  if (state === 'none' || plan === 'none') return 'No subscription';
  if (state === 'grace') return 'Payment failed. Update it to keep your forecasts.';
  const name = state === 'trial' ? 'Free trial' : `${PLAN_NAMES[plan]} plan`;
  return expiresAt === null ? name : `${name}, until ${formatFullDate(expiresAt, timeZone)}`;
}
