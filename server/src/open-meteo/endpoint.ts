import type { Location } from '@ridevane/api-schema/forecast';
import axios from 'axios';
import pLimit from 'p-limit';

import type { WeatherModel } from './models.ts';
import { createProviderError, isUnbilledFailure, QueueTimeoutError } from './provider-error.ts';
import { buildParameters, computeWeightedCalls, type Query } from './query.ts';
import { replySchema } from './reply-schema.ts';
import type { UpstreamBudget } from './upstream-budget.ts';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';

const MAX_REPLY_BYTES = 10_000_000;

interface EndpointOptions<Data> {
  url: string;
  buildQuery: (model: WeatherModel) => Query<Data>;
  /** For how long calls fail without being sent, after one that was billed but gave no data. */
  cooldownMilliseconds?: number;
}

export interface EndpointDependencies {
  config: Config;
  budget: UpstreamBudget;
  clock: Clock;
}

export interface Endpoint<Data> {
  /** The weighted calls that one location costs. */
  getLocationWeight: (model: WeatherModel) => number;
  /** Resolves with one value for each location, in order. */
  fetchBatch: (locations: readonly Location[], model: WeatherModel) => Promise<Data[]>;
}

/** Queries one Open-Meteo URL within the budget, concurrency and timeout. */
export function createEndpoint<Data>(
  { url, buildQuery, cooldownMilliseconds = 0 }: EndpointOptions<Data>,
  { config, budget, clock }: EndpointDependencies,
): Endpoint<Data> {
  const limitConcurrency = pLimit(config.OPEN_METEO_CONCURRENCY_PER_ENDPOINT);
  const http = axios.create({
    // A header, because proxies and the provider log URLs.
    headers: { 'X-Api-Key': config.OPEN_METEO_API_KEY },
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
  });

  let cooldown: { endAt: number; error: Error } | null = null;

  /**
   * Time in the queue counts towards the timeout. Without the earlier deadline, an overloaded queue
   * would send every call just before its timeout, so that each is billed and none is answered.
   */
  function enqueueCall(params: object) {
    const signal = AbortSignal.timeout(config.OPEN_METEO_TIMEOUT_MILLISECONDS);
    const queueDeadline = clock.now() + config.OPEN_METEO_TIMEOUT_MILLISECONDS / 2;
    return limitConcurrency(() => {
      if (clock.now() > queueDeadline) throw new QueueTimeoutError();
      return http.get<unknown>(url, { params, signal });
    });
  }

  async function fetchBatch(locations: readonly Location[], model: WeatherModel) {
    if (cooldown && clock.now() < cooldown.endAt) throw cooldown.error;
    const query = buildQuery(model);
    const reservation = await budget.reserve(computeWeightedCalls(query, locations.length));
    try {
      const { data } = await enqueueCall(buildParameters(query, locations));
      const replies = replySchema.parse(data);
      if (replies.length !== locations.length) {
        throw new Error('The reply and the query differ in location count.');
      }
      return replies.map((reply) => query.parseReply(reply));
    } catch (error) {
      const providerError = createProviderError(error);
      // Without the refund, retries during an outage would exhaust the budget.
      if (isUnbilledFailure(error)) await reservation.refund();
      else cooldown = { endAt: clock.now() + cooldownMilliseconds, error: providerError };
      throw providerError;
    }
  }

  return { fetchBatch, getLocationWeight: (model) => computeWeightedCalls(buildQuery(model), 1) };
}
