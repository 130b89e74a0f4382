import { delay, round, sumBy } from 'es-toolkit';
import express, { type Request, type Response } from 'express';

import { buildReply } from './build-reply';
import { type FaultName, FAULTS, sendError } from './faults';
import type { Endpoint } from './model-catalog';
import { computeQueryWeight, InvalidQueryError, parseQuery } from './parse-query';
import { type ScenarioName, WEATHER_SCENARIOS } from './scenarios';
import type { Clock } from '../../server/src/clock.ts';
import { startHttpServer } from '../../server/src/http/http-server.ts';

const API_KEY = 'fake-open-meteo-key';

/** Can be changed while the fake runs. */
interface Behavior {
  scenario: ScenarioName;
  faults: Partial<Record<Endpoint, FaultName>>;
  latencyMilliseconds: number;
}

interface RecordedCall {
  endpoint: Endpoint;
  locationCount: number;
  weight: number;
  /** Calls in progress when this one arrived, itself included. */
  concurrency: number;
}

export type FakeWeather = Awaited<ReturnType<typeof startFakeWeather>>;

/** Imitates Open-Meteo's forecast and ensemble endpoints on a free loopback port. */
export async function startFakeWeather(clock: Clock, scenario: ScenarioName = 'changeable') {
  const behavior: Behavior = { scenario, faults: {}, latencyMilliseconds: 0 };
  const calls: RecordedCall[] = [];
  const openResponses = new Set<Response>();

  async function answerQuery(endpoint: Endpoint, parameters: URLSearchParams, response: Response) {
    const query = parseQuery(endpoint, parameters, clock.now());
    const weight = computeQueryWeight(query);
    const locationCount = query.locations.length;
    calls.push({ endpoint, locationCount, weight, concurrency: openResponses.size });
    await delay(behavior.latencyMilliseconds);

    if (behavior.scenario === 'outage') {
      FAULTS.overloaded(response);
      return;
    }
    const reply = buildReply(query, WEATHER_SCENARIOS[behavior.scenario], clock.now());
    const fault = behavior.faults[endpoint];
    if (fault) FAULTS[fault](response, JSON.stringify(reply));
    else response.set('X-RateLimit-Cost', String(weight)).json(reply);
  }

  async function handleRequest(endpoint: Endpoint, request: Request, response: Response) {
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    const parameters = new URL(request.url, 'http://localhost').searchParams;
    const apiKey = request.get('X-Api-Key') ?? parameters.get('apikey');
    try {
      if (apiKey === API_KEY) await answerQuery(endpoint, parameters, response);
      else if (apiKey) sendError(response, 400, 'The supplied API key is invalid.');
      else sendError(response, 401, 'API key required. Please add &apikey= to the URL.');
    } catch (error) {
      if (!(error instanceof InvalidQueryError)) throw error;
      sendError(response, 400, error.message);
    }
  }

  const app = express()
    .disable('x-powered-by')
    .get('/v1/forecast', (request, response) => handleRequest('forecast', request, response))
    .get('/v1/ensemble', (request, response) => handleRequest('ensemble', request, response));
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });

  return {
    behavior,
    calls,
    /** The location count of each call to `endpoint`, in order. */
    getLocationCounts: (endpoint: Endpoint) =>
      calls.filter((call) => call.endpoint === endpoint).map((call) => call.locationCount),
    getTotalWeight: () =>
      round(
        sumBy(calls, (call) => call.weight),
        1,
      ),
    /** Points the server at this fake. */
    environment: {
      OPEN_METEO_API_KEY: API_KEY,
      OPEN_METEO_FORECAST_URL: `http://127.0.0.1:${server.port}/v1/forecast`,
      OPEN_METEO_ENSEMBLE_URL: `http://127.0.0.1:${server.port}/v1/ensemble`,
    },
    close: () => {
      for (const response of openResponses) response.destroy();
      return server.close();
    },
  };
}
