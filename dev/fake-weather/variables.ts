import { round } from 'es-toolkit';

import type { CatalogModel } from './model-catalog';
import type { Weather } from './weather';

/** One model's or member's weather at the location's elevation. */
export type ModelWeather = Weather & { tempC: number };

export interface Variable {
  unit: string;
  /** An interval's value is labelled with the hour in which the interval ends. */
  isInterval?: boolean;
  requires?: 'gusts' | 'probability';
  getValue: (weather: ModelWeather, model: CatalogModel) => number;
}

function getWeatherCode({ hasThunder, precipMm, tempC }: ModelWeather, model: CatalogModel) {
  if (hasThunder && !model.lacks?.includes('thunder')) return 95;
  if (precipMm < 0.05) return 2;
  if (tempC < 0) return 73;
  return precipMm < 2.5 ? 61 : 65;
}

/** Steadman's formula at 75% relative humidity, without solar radiation. */
function computeApparentTempC({ tempC, windMs }: ModelWeather): number {
  const vapourPressureHpa = 0.75 * 6.105 * Math.exp((17.27 * tempC) / (237.7 + tempC));
  return round(tempC + 0.33 * vapourPressureHpa - 0.7 * 0.75 * windMs - 4, 1);
}

export const VARIABLES = new Map<string, Variable>([
  ['wind_speed_10m', { unit: 'm/s', getValue: ({ windMs }) => round(windMs, 2) }],
  // North is 360.
  [
    'wind_direction_10m',
    { unit: '°', getValue: ({ windFromDeg }) => round(windFromDeg) % 360 || 360 },
  ],
  ['temperature_2m', { unit: '°C', getValue: ({ tempC }) => round(tempC, 1) }],
  ['apparent_temperature', { unit: '°C', getValue: computeApparentTempC }],
  [
    'wind_gusts_10m',
    {
      unit: 'm/s',
      isInterval: true,
      requires: 'gusts',
      getValue: ({ gustMs }) => round(gustMs, 1),
    },
  ],
  [
    'precipitation',
    { unit: 'mm', isInterval: true, getValue: ({ precipMm }) => round(precipMm, 1) },
  ],
  [
    'precipitation_probability',
    {
      unit: '%',
      isInterval: true,
      requires: 'probability',
      getValue: ({ precipProb }) => round(precipProb),
    },
  ],
  ['weather_code', { unit: 'wmo code', isInterval: true, getValue: getWeatherCode }],
]);
