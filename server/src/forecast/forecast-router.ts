import { forecastRequestSchema } from '@ridevane/api-schema/forecast';
import { type Response, Router } from 'express';

import type { ForecastService } from './forecast-service.ts';
import { parseRequestBody } from '../http/request-body.ts';

/** Writes a ForecastResponse from shared buffers. Joining them would copy over 1 MB for each request. */
function sendForecasts(response: Response, forecasts: Buffer[]) {
  response.type('json').write('{"forecasts":[');
  for (const [index, forecast] of forecasts.entries()) {
    if (index > 0) response.write(',');
    response.write(forecast);
  }
  response.end(']}');
}

export function createForecastRouter(service: ForecastService): Router {
  // POST keeps the locations out of URLs, which proxies log.
  return Router().post('/', async (request, response) => {
    const { locations } = parseRequestBody(forecastRequestSchema, request.body);
    sendForecasts(response, await Promise.all(locations.map(service.getForecastJson)));
  });
}
