import type { Location } from '@ridevane/api-schema/forecast';

import type { LocationReply } from './reply-schema.ts';

/** Up to 14 days, the provider counts one call for each location and ten columns, at least one. */
const COLUMNS_PER_WEIGHTED_CALL = 10;

export interface Query<Data> {
  variables: readonly string[];
  models: string[];
  /** Summed over `models`. A deterministic model has one. */
  memberCount: number;
  pastHours: number;
  forecastHours: number;
  parseReply: (reply: LocationReply) => Data;
}

export function computeWeightedCalls(
  { variables, memberCount }: Query<unknown>,
  locationCount: number,
): number {
  const columnCount = Math.max(COLUMNS_PER_WEIGHTED_CALL, variables.length * memberCount);
  return (locationCount * columnCount) / COLUMNS_PER_WEIGHTED_CALL;
}

export function buildParameters(query: Query<unknown>, locations: readonly Location[]) {
  return {
    latitude: locations.map(({ lat }) => lat).join(','),
    longitude: locations.map(({ lon }) => lon).join(','),
    hourly: query.variables.join(','),
    models: query.models.join(','),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    past_hours: query.pastHours,
    forecast_hours: query.forecastHours,
  };
}
