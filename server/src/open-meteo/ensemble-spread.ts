import { quantile } from 'd3-array';
import { isNotNil, round } from 'es-toolkit';

import type { Column, LocationReply } from './reply-schema.ts';

export const ENSEMBLE_VARIABLES = ['wind_speed_10m', 'temperature_2m'] as const;
type Variable = (typeof ENSEMBLE_VARIABLES)[number];

/** With fewer members, the percentiles would understate the spread. */
const MIN_MEMBER_COUNT = 10;

/** One ensemble cell's percentiles by column. */
export interface EnsembleSpread {
  elevationM: number | null;
  times: number[];
  windP10: Column;
  windP90: Column;
  tempP10: Column;
  tempP90: Column;
}

function computeQuantiles(reply: LocationReply, variable: Variable, probability: number): Column {
  // The key without a `_memberNN` suffix is member 0, not the mean.
  const members = Object.entries(reply.columns).filter(([key]) => key.startsWith(variable));
  return reply.times.map((_, index) => {
    const values = members.map(([, column]) => column[index]).filter(isNotNil);
    const value = values.length < MIN_MEMBER_COUNT ? undefined : quantile(values, probability);
    return value === undefined ? null : round(value, 1);
  });
}

export function computeEnsembleSpread(reply: LocationReply): EnsembleSpread {
  return {
    elevationM: reply.elevationM,
    times: reply.times,
    windP10: computeQuantiles(reply, 'wind_speed_10m', 0.1),
    windP90: computeQuantiles(reply, 'wind_speed_10m', 0.9),
    tempP10: computeQuantiles(reply, 'temperature_2m', 0.1),
    tempP90: computeQuantiles(reply, 'temperature_2m', 0.9),
  };
}
