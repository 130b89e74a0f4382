import type { Location } from '@ridevane/api-schema/forecast';

/** Gusts, precipitation and thunder describe the hour that starts at the given time. */
export interface Weather {
  windMs: number;
  windFromDeg: number;
  gustMs: number;
  seaLevelTempC: number;
  precipMm: number;
  precipProb: number;
  hasThunder: boolean;
  /** The standard deviations of the ensemble members at lead time 0. */
  windDeviationMs: number;
  tempDeviationC: number;
}

/** Deterministic in location and time. */
export type GetWeather = (location: Location, time: number) => Weather;
