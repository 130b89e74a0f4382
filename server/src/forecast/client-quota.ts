import { LRUCache } from 'lru-cache';

import { type Clock, MILLISECONDS_PER_DAY } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';

const MAX_CLIENT_COUNT = 50_000;

/** One client's share of the upstream budget. Only its cache misses are charged. */
export interface ClientQuota {
  /** Throws a 429 ApiError when the quota is exhausted. */
  assertAvailable: () => void;
  /** Throws like `assertAvailable`. */
  charge: (weightedCalls: number) => { refund: () => void };
}

export type GetClientQuota = (clientKey: string) => ClientQuota;

/**
 * Counts for 24 h from a client's first charge, in this process's memory, so that no address
 * reaches the database.
 */
export function createClientQuotas(clock: Clock, dailyLimit: number): GetClientQuota {
  const message = `The quota of ${dailyLimit} weighted upstream calls a day for each client is exhausted.`;
  const usageByClient = new LRUCache<string, { weightedCalls: number }>({
    max: MAX_CLIENT_COUNT,
    ttl: MILLISECONDS_PER_DAY,
    ttlAutopurge: true,
    ttlResolution: 0,
    perf: clock,
    memoMethod: () => ({ weightedCalls: 0 }),
  });

  return (clientKey) => {
    function assertAvailable() {
      if ((usageByClient.get(clientKey)?.weightedCalls ?? 0) < dailyLimit) return;
      const retryAfterS = Math.ceil(usageByClient.getRemainingTTL(clientKey) / 1000);
      throw new ApiError(429, 'quota_exhausted', message, { retryAfterS });
    }

    return {
      assertAvailable,
      charge: (weightedCalls) => {
        assertAvailable();
        const usage = usageByClient.memo(clientKey);
        usage.weightedCalls += weightedCalls;
        return {
          refund: () => {
            usage.weightedCalls -= weightedCalls;
          },
        };
      },
    };
  };
}
