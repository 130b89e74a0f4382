import type { Location } from '@ridevane/api-schema/forecast';
import { millisecondsInHour } from 'date-fns/constants';
import { range, sumBy, zip } from 'es-toolkit';

import { type CatalogModel, type Endpoint, MODELS_BY_ENDPOINT } from './model-catalog';
import { type Variable, VARIABLES } from './variables';

const MAX_FORECAST_DAYS = 16;

/** Its message is the `reason` of a 400 reply. */
export class InvalidQueryError extends Error {}

export interface WeatherQuery {
  locations: Location[];
  variables: (Variable & { name: string })[];
  models: (CatalogModel & { name: string })[];
  times: number[];
  isUnixTime: boolean;
  isWindInMs: boolean;
}

function parseCoordinates(list: string | null, name: string, limit: number): number[] {
  return (list ?? 'nan').split(',').map((text) => {
    if (Math.abs(Number(text)) <= limit) return Number(text);
    throw new InvalidQueryError(
      `${name} must be in range of -${limit} to ${limit}°. Given: ${text}.`,
    );
  });
}

function parseLocations(parameters: URLSearchParams): Location[] {
  const latitudes = parseCoordinates(parameters.get('latitude'), 'Latitude', 90);
  const longitudes = parseCoordinates(parameters.get('longitude'), 'Longitude', 180);
  if (latitudes.length !== longitudes.length) {
    throw new InvalidQueryError(
      "Parameter 'latitude' and 'longitude' must have the same number of elements",
    );
  }
  return zip(latitudes, longitudes).map(([lat, lon]) => ({ lat, lon }));
}

function parseNames<Entry>(list: string | null, catalog: Map<string, Entry>, typeName: string) {
  return (list ?? '').split(',').map((name) => {
    const entry = catalog.get(name);
    if (entry) return { ...entry, name };
    throw new InvalidQueryError(
      `Invalid value: Cannot initialize ${typeName} from invalid String value ${name}`,
    );
  });
}

/** Hours count from the current hour and override days, which count from 00:00 UTC. */
function parseEpochHours(parameters: URLSearchParams, now: number): number[] {
  const currentHour = Math.floor(now / millisecondsInHour);
  if (parameters.has('past_hours') || parameters.has('forecast_hours')) {
    const forecastHours = Number(parameters.get('forecast_hours') ?? MAX_FORECAST_DAYS * 24);
    return range(currentHour - Number(parameters.get('past_hours')), currentHour + forecastHours);
  }
  const dayCount = Number(parameters.get('forecast_days') ?? 7);
  if (dayCount > MAX_FORECAST_DAYS) {
    throw new InvalidQueryError(
      `Forecast days is invalid. Allowed range 0 to ${MAX_FORECAST_DAYS}. Given ${dayCount}.`,
    );
  }
  const firstHour = currentHour - (currentHour % 24);
  return range(firstHour, firstHour + dayCount * 24);
}

export function parseQuery(
  endpoint: Endpoint,
  parameters: URLSearchParams,
  now: number,
): WeatherQuery {
  return {
    locations: parseLocations(parameters),
    variables: parseNames(parameters.get('hourly'), VARIABLES, 'ForecastVariable'),
    models: parseNames(parameters.get('models'), MODELS_BY_ENDPOINT[endpoint], 'MultiDomains'),
    times: parseEpochHours(parameters, now).map((hour) => hour * millisecondsInHour),
    isUnixTime: parameters.get('timeformat') === 'unixtime',
    isWindInMs: parameters.get('wind_speed_unit') === 'ms',
  };
}

/** The number of calls for which Open-Meteo bills the query. */
export function computeQueryWeight({ locations, variables, models, times }: WeatherQuery): number {
  const columnCount = variables.length * sumBy(models, (model) => model.memberCount ?? 1);
  const dayFactor = Math.max(1, times.length / 24 / 14);
  return locations.length * Math.max(1, (columnCount / 10) * dayFactor);
}
