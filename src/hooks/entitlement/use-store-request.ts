import { useQueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import type { Entitlement, SubscriptionPlan } from '@/domain/entitlement/entitlement';
import { STORE_TIMEOUT_MILLISECONDS } from '@/services/entitlement/entitlement-service';

import { ENTITLEMENT_QUERY_KEY } from './use-entitlement';
import { useExclusiveMutation } from '../query/use-exclusive-mutation';
import { useServices } from '../use-services';

/** The plan to purchase, or a restore. */
type StoreRequest = SubscriptionPlan | 'restore';

interface StoreRequestCallbacks {
  onSuccess: (entitlement: Entitlement) => void;
  onError: (error: Error) => void;
}

/** Sends one purchase or restore at a time to the store. */
export function useStoreRequest(callbacks: StoreRequestCallbacks) {
  const { entitlementService } = useServices();
  const queryClient = useQueryClient();

  // Runs on after the timeout, so a payment that the rider confirms late still unlocks the app.
  async function updateEntitlement(request: StoreRequest) {
    const entitlement = await (request === 'restore'
      ? entitlementService.restore()
      : entitlementService.purchase(request));
    // Closing the payment sheet starts a recheck, whose older answer must not replace this one.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
    return entitlement;
  }

  const { mutate, isPending, variables } = useExclusiveMutation({
    mutationKey: ['store-request'],
    mutationFn: (request: StoreRequest) =>
      withTimeout(() => updateEntitlement(request), STORE_TIMEOUT_MILLISECONDS),
    ...callbacks,
  });

  return { pendingRequest: isPending ? variables : null, sendRequest: mutate };
}
