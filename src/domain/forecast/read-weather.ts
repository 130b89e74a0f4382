import { millisecondsInHour } from 'date-fns/constants';

import type { LocationForecast } from './route-forecast';
import { RIDER_HEIGHT_FACTOR } from './wind';

const HALF_HOUR_MILLISECONDS = millisecondsInHour / 2;

export interface ValueRange {
  low: number;
  high: number;
}

export interface Weather {
  /** At rider height. */
  windMs: number;
  windFromDeg: number;
  /** As forecast, at 10 m. */
  gustMs: number;
  tempC: number;
  apparentC: number;
  precipMmPerH: number;
  /** Per cent. */
  precipProb: number | null;
  thunder: boolean;
  model: string;
}

export interface WeatherReading extends Weather {
  /** P10 to P90, at 10 m. */
  ensembleWindMs: ValueRange | null;
  ensembleTempC: ValueRange | null;
  /** The next half hour, at which either the nearest or the containing hour changes. */
  validUntil: number;
}

const isPresent = (value: number | null | undefined) => typeof value === 'number';

function createRange(low?: number | null, high?: number | null): ValueRange | null {
  return isPresent(low) && isPresent(high) ? { low, high } : null;
}

/** Null when `time` is outside the forecast, or wind, gust, temperature or rain is missing. */
export function readWeather(forecast: LocationForecast, time: number): WeatherReading | null {
  const { hourly, firstHourAt } = forecast;
  const halfHourIndex = Math.floor((time - firstHourAt) / HALF_HOUR_MILLISECONDS);
  // Wind and temperature hold at an instant; gusts, rain and thunder describe a whole hour.
  const nearestHour = Math.ceil(halfHourIndex / 2);
  const containingHour = Math.floor(halfHourIndex / 2);

  const windMs = hourly.windMs[nearestHour];
  const windFromDeg = hourly.windDirDeg[nearestHour];
  const tempC = hourly.tempC[nearestHour];
  const apparentC = hourly.apparentC[nearestHour];
  const gustMs = hourly.gustMs[containingHour];
  const precipMmPerH = hourly.precipMm[containingHour];
  const model = forecast.models.findLast((entry) => entry.fromHourIndex <= nearestHour)?.model;
  if (!isPresent(windMs) || !isPresent(windFromDeg) || !isPresent(gustMs)) return null;
  if (!isPresent(tempC) || !isPresent(apparentC) || !isPresent(precipMmPerH)) return null;
  if (model === undefined) return null;

  return {
    windMs: windMs * RIDER_HEIGHT_FACTOR,
    windFromDeg,
    gustMs,
    tempC,
    apparentC,
    precipMmPerH,
    precipProb: hourly.precipProb[containingHour] ?? null,
    thunder: forecast.thunderHourIndexes.includes(containingHour),
    model,
    ensembleWindMs: createRange(
      hourly.ensembleWindP10[nearestHour],
      hourly.ensembleWindP90[nearestHour],
    ),
    ensembleTempC: createRange(
      hourly.ensembleTempP10[nearestHour],
      hourly.ensembleTempP90[nearestHour],
    ),
    validUntil: firstHourAt + (halfHourIndex + 1) * HALF_HOUR_MILLISECONDS,
  };
}
