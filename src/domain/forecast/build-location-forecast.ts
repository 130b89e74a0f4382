import { HOURLY_VARIABLES, type HourlySample, type LocationForecast } from './route-forecast';
import type { Position } from '../route/route-geometry';

interface FetchedSamples {
  fetchedAt: number;
  /** Consecutive hours in ascending order. */
  samples: HourlySample[];
}

function listModelChanges(samples: HourlySample[]): LocationForecast['models'] {
  return samples
    .map(({ model }, fromHourIndex) => ({ fromHourIndex, model }))
    .filter(({ model }, hourIndex) => model !== samples[hourIndex - 1]?.model);
}

export function buildLocationForecast(
  { lat, lon }: Position,
  { fetchedAt, samples }: FetchedSamples,
): LocationForecast {
  const columns = HOURLY_VARIABLES.map((name) => [name, samples.map((sample) => sample[name])]);
  return {
    lat,
    lon,
    fetchedAt,
    firstHourAt: samples[0]?.time ?? fetchedAt,
    elevationM: samples[0]?.elevationM ?? null,
    hourly: Object.fromEntries(columns) as LocationForecast['hourly'],
    thunderHourIndexes: samples.flatMap(({ thunder }, hourIndex) => (thunder ? [hourIndex] : [])),
    models: listModelChanges(samples),
  };
}
