import { GLOBAL_MODEL } from './models.ts';
import type { Column, LocationReply } from './reply-schema.ts';

export const FORECAST_VARIABLES = [
  'wind_speed_10m',
  'wind_gusts_10m',
  'wind_direction_10m',
  'temperature_2m',
  'apparent_temperature',
  'precipitation',
  'precipitation_probability',
  'weather_code',
] as const;
type Variable = (typeof FORECAST_VARIABLES)[number];

const THUNDERSTORM_CODES = new Set<number | null>([95, 96, 97, 99]);

/** One cell's forecast by column, labelled as in ForecastSample. */
export interface ForecastSeries {
  elevationM: number | null;
  times: number[];
  model: string[];
  windMs: Column;
  windDirDeg: Column;
  tempC: Column;
  apparentC: Column;
  gustMs: Column;
  precipMm: Column;
  precipProb: Column;
  thunder: boolean[];
}

/** Keys lose their suffix when only one model covers the location, and that is the global one. */
function getColumn({ columns }: LocationReply, variable: Variable, model: string): Column {
  const unsuffixedColumn = model === GLOBAL_MODEL.name ? columns[variable] : undefined;
  return columns[`${variable}_${model}`] ?? unsuffixedColumn ?? [];
}

/** For each hour and variable, takes the value of the first of `models` that has one. */
export function mergeModels(reply: LocationReply, models: string[]): ForecastSeries {
  // Several national models never emit a thunderstorm code, so their codes cannot rule one out.
  if (getColumn(reply, 'weather_code', GLOBAL_MODEL.name).every((code) => code === null)) {
    throw new Error(`The reply has no weather_code from ${GLOBAL_MODEL.name}.`);
  }

  const getValue = (variable: Variable, model: string, index: number) =>
    getColumn(reply, variable, model)[index] ?? null;
  const getValues = (variable: Variable, index: number) =>
    models.map((model) => getValue(variable, model, index));
  const getFirstValue = (variable: Variable, index: number) =>
    getValues(variable, index).find((value) => value !== null) ?? null;
  const hasWind = (model: string, index: number) =>
    getValue('wind_speed_10m', model, index) !== null &&
    getValue('wind_direction_10m', model, index) !== null;

  // Open-Meteo labels an interval with its end and this API with its start, hence `index + 1`.
  const times = reply.times.slice(0, -1);
  const mergeInstants = (variable: Variable) =>
    times.map((_, index) => getFirstValue(variable, index));
  const mergeIntervals = (variable: Variable) =>
    times.map((_, index) => getFirstValue(variable, index + 1));
  const windModels = times.map(
    (_, index) => models.find((model) => hasWind(model, index)) ?? GLOBAL_MODEL.name,
  );

  return {
    elevationM: reply.elevationM,
    times,
    model: windModels,
    windMs: windModels.map((model, index) => getValue('wind_speed_10m', model, index)),
    windDirDeg: windModels
      .map((model, index) => getValue('wind_direction_10m', model, index))
      .map((directionDeg) => (directionDeg === null ? null : directionDeg % 360)),
    tempC: mergeInstants('temperature_2m'),
    apparentC: mergeInstants('apparent_temperature'),
    gustMs: mergeIntervals('wind_gusts_10m'),
    // `thunder` has no unknown state, so such an hour loses a value that a score requires.
    precipMm: mergeIntervals('precipitation').map((precipMm, index) =>
      getValue('weather_code', GLOBAL_MODEL.name, index + 1) === null ? null : precipMm,
    ),
    precipProb: mergeIntervals('precipitation_probability'),
    thunder: times.map((_, index) =>
      getValues('weather_code', index + 1).some((code) => THUNDERSTORM_CODES.has(code)),
    ),
  };
}
