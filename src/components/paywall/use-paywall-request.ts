import { isEntitled } from '@/domain/entitlement/entitlement';
import { useStoreRequest } from '@/hooks/entitlement/use-store-request';
import { describeStoreError } from '@/utils/entitlement/describe-store-error';

import { playSuccessHaptic } from '../ui/haptics';
import { showToast } from '../ui/toast';

/** A store request with its feedback. The access guard leaves the paywall on success. */
export function usePaywallRequest() {
  return useStoreRequest({
    onSuccess: (entitlement) => {
      if (isEntitled(entitlement)) playSuccessHaptic();
      else showToast({ message: 'No active subscription was found on this store account.' });
    },
    onError: (error) => {
      const message = describeStoreError(error);
      if (message !== null) showToast({ tone: 'danger', message });
    },
  });
}
