import type { Units } from '@/domain/units/units';

import { formatNumber } from './format-number';
import {
  getDistanceScale,
  getElevationScale,
  getFluidScale,
  getQuantitySystem,
  getRainScale,
  getSpeedKmhScale,
  getSpeedMsScale,
  getTemperatureScale,
  getWeightScale,
  type UnitScale,
} from './unit-scales';

const MARKER_WORDS = { km: 'km', mi: 'mile' };

function formatOnScale(metricValue: number, scale: UnitScale, maxFractionDigits = 0): string {
  return `${formatNumber(scale.fromMetric(metricValue), maxFractionDigits)} ${scale.symbol}`;
}

/** "40 km", "25 mi"; with one decimal below 10 ("7.5 km"). */
export function formatDistance(distanceM: number, units: Units): string {
  const scale = getDistanceScale(units);
  return formatOnScale(distanceM, scale, scale.fromMetric(distanceM) < 10 ? 1 : 0);
}

/** A position along a route: "km 42", "mile 26"; with one decimal below 2 ("km 0.3"). */
export function formatDistanceMarker(distanceM: number, units: Units): string {
  const distance = getDistanceScale(units).fromMetric(distanceM);
  return `${MARKER_WORDS[units.distance]} ${formatNumber(distance, distance < 2 ? 1 : 0)}`;
}

/** "1,250 m", "4,101 ft". */
export function formatElevation(elevationM: number, units: Units): string {
  return formatOnScale(elevationM, getElevationScale(units));
}

/** "19 km/h", "12 mph". */
export function formatSpeedMs(speedMs: number, units: Units): string {
  return formatOnScale(speedMs, getSpeedMsScale(units));
}

/** "27 km/h", "17 mph". */
export function formatSpeedKmh(speedKmh: number, units: Units, maxFractionDigits = 0): string {
  return formatOnScale(speedKmh, getSpeedKmhScale(units), maxFractionDigits);
}

/** "14°C", "−3°C", "57°F". */
export function formatTemperature(tempC: number, units: Units): string {
  const scale = getTemperatureScale(units);
  return formatNumber(scale.fromMetric(tempC)) + scale.symbol;
}

/** "2.5 mm", "0.1 in". A trace reads "<0.1 mm", because "0 mm" would mean dry. */
export function formatRain(rainMm: number, units: Units): string {
  const scale = getRainScale(units);
  const fractionDigits = getQuantitySystem(units) === 'us' ? 2 : 1;
  const resolution = 1 / 10 ** fractionDigits;
  const isTrace = rainMm > 0 && scale.fromMetric(rainMm) < resolution / 2;
  return isTrace ? `<${resolution} ${scale.symbol}` : formatOnScale(rainMm, scale, fractionDigits);
}

/** "75 kg", "165.3 lb". */
export function formatWeight(weightKg: number, units: Units): string {
  return formatOnScale(weightKg, getWeightScale(units), 1);
}

/** "750 ml" to the nearest 10 ml, "1.3 L" from one litre, "25 fl oz". */
export function formatFluid(fluidMl: number, units: Units): string {
  const scale = getFluidScale(units);
  if (getQuantitySystem(units) === 'us') return formatOnScale(fluidMl, scale);
  const roundedMl = Math.round(fluidMl / 10) * 10;
  return roundedMl < 1000
    ? formatOnScale(roundedMl, scale)
    : `${formatNumber(fluidMl / 1000, 1)} L`;
}
