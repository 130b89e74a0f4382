import { locationForecastSchema } from '@ridevane/api-schema/forecast';
import axios from 'axios';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { buildLocationForecast } from '@/domain/forecast/build-location-forecast';
import type { LocationForecast } from '@/domain/forecast/route-forecast';
import type { IncrementalTask } from '@/domain/incremental-task';
import type { Position } from '@/domain/route/route-geometry';

import { FORECAST_TIMEOUT_MILLISECONDS, type ForecastClient } from './forecast-client';
import { runInSlices } from '../scheduling/run-in-slices';

/** JSON.parse cannot be sliced, so this keeps a response under 2 MB. */
const LOCATIONS_PER_REQUEST = 25;

/** The entries are validated one at a time, between yields. */
const shallowResponseSchema = z.object({ forecasts: z.array(z.unknown()) });

function* parseResponse(body: string, locations: Position[]): IncrementalTask<LocationForecast[]> {
  const { forecasts } = shallowResponseSchema.parse(JSON.parse(body));
  const locationForecasts: LocationForecast[] = [];
  for (const [index, location] of locations.entries()) {
    yield;
    const forecast = locationForecastSchema.parse(forecasts[index]);
    if (forecast.samples.length === 0) throw new Error(`forecasts[${index}].samples is empty.`);
    locationForecasts.push(buildLocationForecast(location, forecast));
  }
  return locationForecasts;
}

export function createHttpForecastClient(
  serverUrl: string,
  timeoutMilliseconds = FORECAST_TIMEOUT_MILLISECONDS,
): ForecastClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: timeoutMilliseconds,
    responseType: 'text',
  });
  return {
    fetchForecast: async (allLocations, priority) => {
      const locationForecasts: LocationForecast[] = [];
      for (const locations of chunk(allLocations, LOCATIONS_PER_REQUEST)) {
        const { data } = await http.post<string>('/v1/forecast', { locations });
        const batch = await runInSlices(parseResponse(data, locations), { priority });
        locationForecasts.push(...batch);
      }
      return { locations: locationForecasts };
    },
  };
}
