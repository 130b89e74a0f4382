import { forecastRequestSchema } from '@ridevane/api-schema/forecast';
import { type Response, Router } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

import type { GetClientQuota } from './client-quota.ts';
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

export function createForecastRouter(service: ForecastService, getQuota: GetClientQuota): Router {
  // POST keeps the locations out of URLs, which proxies log.
  return Router().post('/', async (request, response) => {
    const { locations } = parseRequestBody(forecastRequestSchema, request.body);
    const quota = getQuota(ipKeyGenerator(request.ip ?? ''));
    // Refused before any load starts, because other clients would share that load and its refusal.
    quota.assertAvailable();
    const forecasts = locations.map((location) => service.getForecastJson(location, quota));
    sendForecasts(response, await Promise.all(forecasts));
  });
}
