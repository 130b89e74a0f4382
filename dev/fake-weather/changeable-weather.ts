import type { Location } from '@ridevane/api-schema/forecast';
import { randomLcg } from 'd3-random';
import { daysInYear, millisecondsInHour } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { createNoise3D } from 'simplex-noise';

import type { Weather } from './weather';

const sampleNoise = createNoise3D(randomLcg(0.42));

const FRONT_PERIOD_HOURS = 82;
const FRONT_HOURS_PER_DEGREE = 2;
const WARMEST_DAY_OF_YEAR = 200;
const WARMEST_SOLAR_HOUR = 14.5;

function computeCycle(value: number, period: number): number {
  return Math.cos((2 * Math.PI * value) / period);
}

/** Milder than the real seasons, so that the week has good rides in January too. */
function computeMeanTempC(lat: number, hour: number): number {
  const season = computeCycle(hour / 24 - WARMEST_DAY_OF_YEAR, daysInYear);
  return 26 - 0.0042 * lat ** 2 + 0.08 * lat * season;
}

export function getTerrainElevationM({ lat, lon }: Location): number {
  return Math.round(40 + 35 * sampleNoise(lat * 3, lon * 3, 0));
}

/**
 * Fronts move east every few days. Ahead of one the wind is southerly and rises; it brings a band of
 * rain; behind it the wind veers, the air is cooler and afternoons have showers.
 */
export function getChangeableWeather({ lat, lon }: Location, time: number): Weather {
  const hour = time / millisecondsInHour;
  const airMassHour = hour - lon * FRONT_HOURS_PER_DEGREE;
  const sampleField = (fieldIndex: number, periodHours: number, sizeDeg: number) =>
    sampleNoise(airMassHour / periodHours, lat / sizeDeg, fieldIndex * 10);

  const frontHour = airMassHour + lat + 14 * sampleField(1, 190, 30);
  // 1 at a front, 0 halfway between two.
  const frontProximity = (1 + computeCycle(frontHour, FRONT_PERIOD_HOURS)) / 2;
  // Positive behind a front, negative ahead of it.
  const coldSector = computeCycle(frontHour - FRONT_PERIOD_HOURS / 4, FRONT_PERIOD_HOURS);
  const frontStrength = 0.75 + 0.45 * sampleField(2, 130, 20);
  const daytime = computeCycle(hour + lon / 15 - WARMEST_SOLAR_HOUR, 24);

  const frontalRain = frontStrength * frontProximity ** 30;
  const showers =
    Math.max(0, coldSector) * Math.max(0, daytime) * Math.max(0, sampleField(3, 5, 0.8));
  const wetness = frontalRain + 0.8 * showers;
  const windMs =
    3 + 4.6 * frontStrength * frontProximity ** 2 + 0.8 * daytime + 0.9 * sampleField(4, 16, 2);
  const tempAnomalyC = 1.8 * sampleField(5, 120, 12) - 1.3 * coldSector;

  return {
    windMs,
    windFromDeg: 240 + 50 * coldSector + 75 * sampleField(6, 170, 25) + 10 * sampleField(7, 11, 2),
    gustMs: windMs * (1.55 + 0.12 * daytime) + 2 * wetness,
    seaLevelTempC:
      computeMeanTempC(lat, hour) + tempAnomalyC + (4.4 - 2.2 * frontProximity) * daytime,
    precipMm: 3 * Math.max(0, wetness - 0.25),
    precipProb: clamp(125 * wetness + 12 * frontProximity ** 4, 0, 96),
    hasThunder: showers > 0.8,
    windDeviationMs: 0.2 + 0.03 * windMs,
    tempDeviationC: 0.35 + 0.15 * frontProximity,
  };
}
