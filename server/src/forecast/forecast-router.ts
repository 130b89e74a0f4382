import { forecastRequestSchema } from '@ridevane/api-schema/forecast';
import { Router } from 'express';

import type { ForecastService } from './forecast-service.ts';
import { parseRequestBody } from '../http/request-body.ts';

const RESPONSE_START = Buffer.from('{"forecasts":[');
const SEPARATOR = Buffer.from(',');
const RESPONSE_END = Buffer.from(']}');

/** Assembles a ForecastResponse from entries that are already JSON. */
function joinForecasts(forecasts: Buffer[]): Buffer {
  const entries = forecasts.flatMap((forecast) => [SEPARATOR, forecast]).slice(1);
  return Buffer.concat([RESPONSE_START, ...entries, RESPONSE_END]);
}

export function createForecastRouter(service: ForecastService): Router {
  // POST keeps the locations out of URLs, which proxies log.
  return Router().post('/', async (request, response) => {
    const { locations } = parseRequestBody(forecastRequestSchema, request.body);
    const forecasts = await Promise.all(locations.map(service.getForecastJson));
    response.type('json').send(joinForecasts(forecasts));
  });
}
