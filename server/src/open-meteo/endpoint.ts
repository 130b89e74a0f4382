import axios from 'axios';
import pLimit from 'p-limit';

import { createProviderError, isUnbilledFailure } from './provider-error.ts';
import { buildParameters, computeWeightedCalls, type Query } from './query.ts';
import { replySchema } from './reply-schema.ts';
import type { UpstreamBudget } from './upstream-budget.ts';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';

const MAX_REPLY_BYTES = 10_000_000;

interface EndpointOptions {
  url: string;
  /** For how long calls fail without being sent, after one that was billed but gave no data. */
  cooldownMilliseconds?: number;
}

export interface EndpointDependencies {
  config: Config;
  budget: UpstreamBudget;
  clock: Clock;
}

/** Returns a function that queries one Open-Meteo URL within the budget, concurrency and timeout. */
export function createEndpoint(
  { url, cooldownMilliseconds = 0 }: EndpointOptions,
  { config, budget, clock }: EndpointDependencies,
) {
  const limitConcurrency = pLimit(config.OPEN_METEO_CONCURRENCY_PER_ENDPOINT);
  const http = axios.create({
    // A header, because proxies and the provider log URLs.
    headers: { 'X-Api-Key': config.OPEN_METEO_API_KEY },
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
  });

  let cooldown: { endAt: number; error: Error } | null = null;

  return async <Data>(query: Query<Data>): Promise<Data[]> => {
    if (cooldown && clock.now() < cooldown.endAt) throw cooldown.error;
    const reservation = await budget.reserve(computeWeightedCalls(query));
    // Started before queueing, so that time in the queue counts.
    const signal = AbortSignal.timeout(config.OPEN_METEO_TIMEOUT_MILLISECONDS);
    const call = { isSent: false };
    try {
      const { data } = await limitConcurrency(() => {
        call.isSent = !signal.aborted;
        return http.get<unknown>(url, { params: buildParameters(query), signal });
      });
      const replies = replySchema.parse(data);
      if (replies.length !== query.locations.length) {
        throw new Error('The reply and the query differ in location count.');
      }
      return replies.map((reply) => query.parseReply(reply));
    } catch (error) {
      const providerError = createProviderError(error);
      // Without the refund, retries during an outage would exhaust the budget.
      if (!call.isSent || isUnbilledFailure(error)) await reservation.refund();
      else cooldown = { endAt: clock.now() + cooldownMilliseconds, error: providerError };
      throw providerError;
    }
  };
}
