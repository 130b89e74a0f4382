import { useQuery } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import { STORE_TIMEOUT_MILLISECONDS } from '@/services/entitlement/entitlement-service';

import { useServices } from '../use-services';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** Rechecked on return to the foreground and on reconnection. A failed recheck changes nothing. */
export function useEntitlement() {
  const { entitlementService } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => withTimeout(entitlementService.getEntitlement, STORE_TIMEOUT_MILLISECONDS),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}
