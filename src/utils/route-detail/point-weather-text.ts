import type { ChartSample } from '@/domain/route-detail/chart-samples';
import type { Units } from '@/domain/units/units';

import { formatRain, formatTemperature } from '../units/format-measurement';
import { describeStretchWind } from '../verdict/wind-text';

/** The weather at one point of a ride: "12 km/h headwind", "14°C" and "Dry" or "0.5 mm/h". */
export function describePointWeather(
  { wind, tempC, precipMmPerH }: Pick<ChartSample, 'wind' | 'tempC' | 'precipMmPerH'>,
  units: Units,
) {
  const { speed, label } = describeStretchWind(wind, units);
  return {
    wind: wind.kind === 'calm' ? label : `${speed} ${label.toLowerCase()}`,
    temperature: formatTemperature(tempC, units),
    rain: precipMmPerH > 0 ? `${formatRain(precipMmPerH, units)}/h` : 'Dry',
  };
}
