import type { Units } from '@/domain/units/units';

/** A linear conversion between a stored metric value and the number that the rider sees. */
export interface UnitScale {
  symbol: string;
  fromMetric: (metricValue: number) => number;
  toMetric: (displayValue: number) => number;
}

const METRES_PER_MILE = 1609.344;

function createScale(symbol: string, metricPerUnit: number, offset = 0): UnitScale {
  return {
    symbol,
    fromMetric: (metricValue) => metricValue / metricPerUnit + offset,
    toMetric: (displayValue) => (displayValue - offset) * metricPerUnit,
  };
}

const DISTANCE_SCALES = { km: createScale('km', 1000), mi: createScale('mi', METRES_PER_MILE) };
const ELEVATION_SCALES = { km: createScale('m', 1), mi: createScale('ft', 0.3048) };
const SPEED_MS_SCALES = {
  km: createScale('km/h', 1000 / 3600),
  mi: createScale('mph', METRES_PER_MILE / 3600),
};
const SPEED_KMH_SCALES = {
  km: createScale('km/h', 1),
  mi: createScale('mph', METRES_PER_MILE / 1000),
};
const TEMPERATURE_SCALES = { C: createScale('°C', 1), F: createScale('°F', 5 / 9, 32) };
const RAIN_SCALES = { metric: createScale('mm', 1), us: createScale('in', 25.4) };
const WEIGHT_SCALES = { metric: createScale('kg', 1), us: createScale('lb', 0.453_592_37) };
const FLUID_SCALES = { metric: createScale('ml', 1), us: createScale('fl oz', 29.573_529_562_5) };

/** British riders combine miles and °C with millimetres, kilograms and millilitres. */
export function getQuantitySystem(units: Units): 'metric' | 'us' {
  return units.distance === 'mi' && units.temperature === 'F' ? 'us' : 'metric';
}

/** From metres. */
export const getDistanceScale = (units: Units) => DISTANCE_SCALES[units.distance];
/** From metres. */
export const getElevationScale = (units: Units) => ELEVATION_SCALES[units.distance];
/** From metres per second. */
export const getSpeedMsScale = (units: Units) => SPEED_MS_SCALES[units.distance];
/** From kilometres per hour. */
export const getSpeedKmhScale = (units: Units) => SPEED_KMH_SCALES[units.distance];
/** From degrees Celsius. */
export const getTemperatureScale = (units: Units) => TEMPERATURE_SCALES[units.temperature];
/** From millimetres. */
export const getRainScale = (units: Units) => RAIN_SCALES[getQuantitySystem(units)];
/** From kilograms. */
export const getWeightScale = (units: Units) => WEIGHT_SCALES[getQuantitySystem(units)];
/** From millilitres. */
export const getFluidScale = (units: Units) => FLUID_SCALES[getQuantitySystem(units)];
