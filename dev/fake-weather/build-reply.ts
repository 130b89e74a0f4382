import type { Location } from '@ridevane/api-schema/forecast';
import { millisecondsInHour } from 'date-fns/constants';
import { memoize, range, round } from 'es-toolkit';

import { KMH_PER_MS } from '@/domain/units/speed';

import { getTerrainElevationM } from './changeable-weather';
import { coversLocation } from './model-catalog';
import { InvalidQueryError, type WeatherQuery } from './parse-query';
import { simulateMember } from './simulate-member';
import type { GetWeather, Weather } from './weather';

const MODEL_GRID_DEG = 0.018;

interface ColumnSource {
  variable: WeatherQuery['variables'][number];
  model: WeatherQuery['models'][number];
  memberIndex: number;
}

interface LocationContext {
  query: WeatherQuery;
  now: number;
  elevationM: number;
  getWeatherAt: (time: number) => Weather;
}

function buildColumn({ variable, model, memberIndex }: ColumnSource, context: LocationContext) {
  const { query, now, elevationM, getWeatherAt } = context;
  if (variable.requires && model.lacks?.includes(variable.requires)) {
    return { unit: 'undefined', values: query.times.map(() => null) };
  }
  const isInKmh = variable.unit === 'm/s' && !query.isWindInMs;
  const values = query.times.map((time) => {
    if (time > now + model.horizonHours * millisecondsInHour) return null;
    const weather = getWeatherAt(variable.isInterval ? time - millisecondsInHour : time);
    const member = simulateMember(weather, { memberIndex, elevationM, time, now });
    const value = variable.getValue(member, model);
    return isInKmh ? round(value * KMH_PER_MS, 1) : value;
  });
  return { unit: isInKmh ? 'km/h' : variable.unit, values };
}

function formatKey({ variable, model, memberIndex }: ColumnSource, modelCount: number): string {
  const memberSuffix = memberIndex === 0 ? '' : `_member${String(memberIndex).padStart(2, '0')}`;
  const modelSuffix = modelCount === 1 ? '' : `_${model.name}`;
  return variable.name + memberSuffix + modelSuffix;
}

function buildLocationReply(location: Location, context: LocationContext) {
  const { query } = context;
  const models = query.models.filter((model) => coversLocation(model, location));
  if (models.length === 0) throw new InvalidQueryError('No data is available for this location');
  const columns = query.variables
    .flatMap((variable) => models.map((model) => ({ variable, model })))
    .flatMap((pair) =>
      range(pair.model.memberCount ?? 1).map((memberIndex) => ({ ...pair, memberIndex })),
    )
    .map((source) => ({ key: formatKey(source, models.length), ...buildColumn(source, context) }));
  return {
    latitude: round(round(location.lat / MODEL_GRID_DEG) * MODEL_GRID_DEG, 3),
    longitude: round(round(location.lon / MODEL_GRID_DEG) * MODEL_GRID_DEG, 3),
    generationtime_ms: 0.5,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    timezone_abbreviation: 'GMT',
    elevation: context.elevationM,
    hourly_units: {
      time: query.isUnixTime ? 'unixtime' : 'iso8601',
      ...Object.fromEntries(columns.map(({ key, unit }) => [key, unit])),
    },
    hourly: {
      time: query.times.map((time) =>
        query.isUnixTime ? time / 1000 : new Date(time).toISOString().slice(0, 16),
      ),
      ...Object.fromEntries(columns.map(({ key, values }) => [key, values])),
    },
  };
}

/** An object for one location; for several, an array whose first entry has no `location_id`. */
export function buildReply(query: WeatherQuery, getWeather: GetWeather, now: number): unknown {
  const replies = query.locations.map((location, index) => ({
    ...(index > 0 && { location_id: index }),
    ...buildLocationReply(location, {
      query,
      now,
      elevationM: getTerrainElevationM(location),
      getWeatherAt: memoize((time: number) => getWeather(location, time)),
    }),
  }));
  return replies.length === 1 ? replies[0] : replies;
}
