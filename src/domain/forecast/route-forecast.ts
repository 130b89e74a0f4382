import type { Position } from '../route/route-geometry';

export const HOURLY_VARIABLES = [
  'windMs',
  'gustMs',
  'windDirDeg',
  'tempC',
  'apparentC',
  'precipMm',
  'precipProb',
  'ensembleWindP10',
  'ensembleWindP90',
  'ensembleTempP10',
  'ensembleTempP90',
] as const;
type HourlyVariable = (typeof HOURLY_VARIABLES)[number];

/** One location at one hour, as the server sends it. Wind is at 10 m. */
export interface HourlySample extends Record<HourlyVariable, number | null> {
  time: number;
  thunder: boolean;
  elevationM: number | null;
  model: string;
}

/** The consecutive hours of one location, by column. Hour index 0 is `firstHourAt`. */
export interface LocationForecast extends Position {
  fetchedAt: number;
  firstHourAt: number;
  elevationM: number | null;
  hourly: Record<HourlyVariable, (number | null)[]>;
  thunderHourIndexes: number[];
  /** Each model applies from its hour index up to that of the next entry. */
  models: { fromHourIndex: number; model: string }[];
}

export interface RouteForecast {
  locations: LocationForecast[];
}
