import { z } from 'zod';

import {
  HOURLY_VARIABLES,
  type LocationForecast,
  type RouteForecast,
} from '@/domain/forecast/route-forecast';
import type { IncrementalTask } from '@/domain/incremental-task';

import { haveEqualLengths, nullableNumberColumnSchema } from './column-schemas';
import { deserializeData, serializeData } from '../stored-format';

const headerSchema = z.object({ locationCount: z.int() });

const locationSchema: z.ZodType<LocationForecast> = z.object({
  lat: z.number(),
  lon: z.number(),
  fetchedAt: z.number(),
  firstHourAt: z.number(),
  elevationM: z.number().nullable(),
  hourly: z.record(z.enum(HOURLY_VARIABLES), nullableNumberColumnSchema).refine(haveEqualLengths),
  thunderHourIndexes: z.array(z.int()),
  models: z.array(z.object({ fromHourIndex: z.int(), model: z.string() })),
});

/** JSON Lines, one location a line, so that the megabytes of a long route convert in slices. */
export function* encodeForecast({ locations }: RouteForecast): IncrementalTask<string> {
  const lines = [serializeData({ locationCount: locations.length })];
  for (const location of locations) {
    lines.push(serializeData(location));
    yield;
  }
  return lines.join('\n');
}

/** Null when a line of `text` is invalid or missing. */
export function* decodeForecast(text: string): IncrementalTask<RouteForecast | null> {
  const [header = null, ...lines] = text.split('\n');
  if (deserializeData(header, headerSchema)?.locationCount !== lines.length) return null;
  const locations: LocationForecast[] = [];
  for (const line of lines) {
    const location = deserializeData(line, locationSchema);
    if (!location) return null;
    locations.push(location);
    yield;
  }
  return { locations };
}
