import { millisecondsInDay } from 'date-fns/constants';
import { delay } from 'es-toolkit';

import {
  type Entitlement,
  type EntitlementState,
  isTrialOffered,
  NO_ENTITLEMENT,
  type SubscriptionPlan,
  TRIAL_DAYS,
} from '@/domain/entitlement/entitlement';
import { PurchaseError } from '@/domain/entitlement/purchase-error';
import type { Clock } from '@/services/clock';
import type { EntitlementService } from '@/services/entitlement/entitlement-service';

const PLAN_DAYS = { weekly: 7, yearly: 365 };

/** How the store answers `purchase` and `restore`. */
interface StoreResponse {
  errorCode?: PurchaseError['code'];
  delayMilliseconds?: number;
}

interface FakeEntitlementService extends EntitlementService {
  setState: (state: EntitlementState) => void;
  setResponse: (response: StoreResponse) => void;
}

/** Keeps the entitlement in memory. */
export function createFakeEntitlementService({
  clock,
  state: initialState = 'trial',
}: {
  clock: Clock;
  state?: EntitlementState;
}): FakeEntitlementService {
  let entitlement = createEntitlement(initialState, 'yearly');
  let response: StoreResponse = {};

  function createEntitlement(state: EntitlementState, plan: SubscriptionPlan): Entitlement {
    if (state === 'none') return NO_ENTITLEMENT;
    const remainingDays = { trial: TRIAL_DAYS, active: PLAN_DAYS[plan], grace: -1, expired: -30 };
    return { plan, state, expiresAt: clock.now() + remainingDays[state] * millisecondsInDay };
  }

  async function waitForResponse() {
    const { errorCode, delayMilliseconds } = response;
    if (delayMilliseconds !== undefined) await delay(delayMilliseconds);
    if (errorCode) throw new PurchaseError(errorCode, 'The store declined the request.');
  }

  return {
    getEntitlement: () => Promise.resolve(entitlement),
    purchase: async (plan) => {
      await waitForResponse();
      entitlement = createEntitlement(isTrialOffered(plan, entitlement) ? 'trial' : 'active', plan);
      return entitlement;
    },
    restore: async () => {
      await waitForResponse();
      return entitlement;
    },
    manage: () => Promise.resolve(),
    setState: (state) => {
      entitlement = createEntitlement(state, 'yearly');
    },
    setResponse: (nextResponse) => {
      response = nextResponse;
    },
  };
}
