import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import {
  forecastRequestSchema,
  type ForecastResponse,
  type Location,
} from '@ridevane/api-schema/forecast';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { createSamples } from '@dev/fixtures/forecast';

import { createHttpForecastClient } from './http-forecast-client';

type Responder = (response: ServerResponse, locations: Location[]) => unknown;

const FETCHED_AT = Date.UTC(2026, 5, 1, 8);
const createLocations = (count: number) => range(count).map((lat) => ({ lat, lon: 5 }));

/** The wind speed at each location equals its latitude. */
function createBody(locations: Location[], hourCount = 2) {
  const body: ForecastResponse = {
    forecasts: locations.map((location) => ({
      fetchedAt: FETCHED_AT,
      samples: createSamples(location, {
        firstHourAt: FETCHED_AT,
        hourCount,
        getWeather: ({ lat }) => ({ windMs: lat }),
      }),
    })),
  };
  return JSON.stringify(body);
}

async function startServer(
  respond: Responder = (response, locations) => response.end(createBody(locations)),
) {
  const requests: { target: string; locations: Location[] }[] = [];
  const server = createServer(async (request, response) => {
    const { locations } = forecastRequestSchema.parse(await json(request));
    requests.push({ target: `${request.method} ${request.url}`, locations });
    respond(response, locations);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requests, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

test('sends the locations in the body of a POST', async () => {
  const { url, requests } = await startServer();

  await createHttpForecastClient(url).fetchForecast([{ lat: 52.1, lon: 5.2 }]);

  expect(requests).toEqual([{ target: 'POST /v1/forecast', locations: [{ lat: 52.1, lon: 5.2 }] }]);
});

test('splits 60 locations into requests of at most 25', async () => {
  const { url, requests } = await startServer();

  await createHttpForecastClient(url).fetchForecast(createLocations(60));

  expect(requests.map(({ locations }) => locations.length)).toEqual([25, 25, 10]);
});

test('gives each location its own samples, by column', async () => {
  const { url } = await startServer();

  const forecast = await createHttpForecastClient(url).fetchForecast(createLocations(30));

  expect(forecast.locations).toMatchObject(
    range(30).map((lat) => ({ lat, fetchedAt: FETCHED_AT, hourly: { windMs: [lat, lat] } })),
  );
});

test('rejects when the server does not answer within the timeout', async () => {
  const { url } = await startServer(() => undefined);

  const result = createHttpForecastClient(url, 200).fetchForecast(createLocations(1));

  await expect(result).rejects.toThrow('timeout');
});

test.each<[string, Responder, string]>([
  ['refuses', (response) => response.writeHead(429).end(), '429'],
  [
    'truncates its answer',
    (response, locations) => response.end(createBody(locations).slice(0, -9)),
    'JSON',
  ],
  [
    'omits a location',
    (response, locations) => response.end(createBody(locations.slice(1))),
    'expected object',
  ],
  ['sends no samples', (response, locations) => response.end(createBody(locations, 0)), 'empty'],
])('rejects when the server %s', async (_, respond, expectedMessage) => {
  const { url } = await startServer(respond);

  const result = createHttpForecastClient(url).fetchForecast(createLocations(2));

  await expect(result).rejects.toThrow(expectedMessage);
});
