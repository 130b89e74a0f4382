import type { Location } from '@ridevane/api-schema/forecast';
import axios from 'axios';
import pLimit from 'p-limit';

import { createProviderError, isUnbilledFailure } from './provider-error.ts';
import { type LocationReply, replySchema } from './reply-schema.ts';
import type { UpstreamBudget } from './upstream-budget.ts';
import type { Config } from '../config.ts';

const MAX_REPLY_BYTES = 10_000_000;
/** Up to 14 days, the provider counts one call for each location and ten columns, at least one. */
const COLUMNS_PER_WEIGHTED_CALL = 10;

interface Query<Data> {
  locations: readonly Location[];
  variables: readonly string[];
  models: string[];
  /** Summed over `models`. A deterministic model has one. */
  memberCount: number;
  pastHours: number;
  forecastHours: number;
  parseReply: (reply: LocationReply) => Data;
}

function computeWeightedCalls({ locations, variables, memberCount }: Query<unknown>): number {
  const columnCount = Math.max(COLUMNS_PER_WEIGHTED_CALL, variables.length * memberCount);
  return (locations.length * columnCount) / COLUMNS_PER_WEIGHTED_CALL;
}

function buildParameters(query: Query<unknown>) {
  return {
    latitude: query.locations.map(({ lat }) => lat).join(','),
    longitude: query.locations.map(({ lon }) => lon).join(','),
    hourly: query.variables.join(','),
    models: query.models.join(','),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    past_hours: query.pastHours,
    forecast_hours: query.forecastHours,
  };
}

/** Returns a function that queries one Open-Meteo URL within the budget, concurrency and timeout. */
export function createEndpoint(url: string, config: Config, budget: UpstreamBudget) {
  const limitConcurrency = pLimit(config.OPEN_METEO_CONCURRENCY_PER_ENDPOINT);
  const http = axios.create({
    // A header, because proxies and the provider log URLs.
    headers: { 'X-Api-Key': config.OPEN_METEO_API_KEY },
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
  });

  return async <Data>(query: Query<Data>): Promise<Data[]> => {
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
      // Without the refund, retries during an outage would exhaust the budget.
      if (!call.isSent || isUnbilledFailure(error)) await reservation.refund();
      throw createProviderError(error);
    }
  };
}
