import { expect, onTestFinished, test, vi } from 'vitest';

import { createFakeClock } from '@dev/fakes/fake-clock';
import { fetchForecasts, postLocations } from '@dev/server/forecast-requests';
import { generateLocations, startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { createEndpoint } from './endpoint.ts';
import { GLOBAL_MODEL } from './models.ts';
import { MILLISECONDS_PER_MINUTE } from '../clock.ts';
import { startHttpServer } from '../http/http-server.ts';

test.each([
  ['overloaded', 'answered with status 503'],
  ['rate-limited', 'answered with status 429'],
  ['insufficient-plan', 'rejected the API key or its plan'],
  ['truncated', 'sent an invalid reply'],
  ['connection-reset', 'is unreachable'],
] as const)('reports the fault "%s" as a 502: the provider %s', async (fault, expectedText) => {
  const { url, weather } = await startTestBackend();
  weather.behavior.faults.forecast = fault;

  const response = await postLocations(url, [UTRECHT]);
  expect(response.status).toBe(502);
  expect(await response.json()).toEqual({
    error: { code: 'provider_unavailable', message: `The weather provider ${expectedText}.` },
  });
});

test('tells an invalid API key from other 400 replies', async () => {
  const { url } = await startTestBackend({ environment: { OPEN_METEO_API_KEY: 'other' } });
  const response = await postLocations(url, [UTRECHT]);
  expect(await response.text()).toContain('rejected the API key');
});

test('times out queued and running calls when the provider is unresponsive', async () => {
  const environment = { OPEN_METEO_TIMEOUT_MILLISECONDS: '200' };
  const { url, weather } = await startTestBackend({ environment });
  weather.behavior.faults.forecast = 'unresponsive';

  const responses = await Promise.all(
    generateLocations(3).map((location) => postLocations(url, [location])),
  );
  for (const response of responses) {
    expect(await response.text()).toContain('did not answer in time');
  }
});

test('drops and refunds a call that has spent over half of its timeout in the queue', async () => {
  const clock = createFakeClock(0);
  const provider = await startHttpServer(
    (_request, response) => {
      clock.advanceBy(2500);
      response.end('{"hourly": {"time": [0, 3600]}}');
    },
    { port: 0, host: '127.0.0.1' },
  );
  onTestFinished(provider.close);
  const refund = vi.fn();
  const query = { variables: [], models: [], parseReply: () => null };
  const config = { OPEN_METEO_CONCURRENCY_PER_ENDPOINT: 1, OPEN_METEO_TIMEOUT_MILLISECONDS: 8000 };
  const { fetchBatch } = createEndpoint(
    { url: `http://127.0.0.1:${provider.port}`, buildQuery: () => query },
    { config, clock, budget: { reserve: async () => ({ refund }) } },
  );

  // The calls wait for 0, 2.5 and 5 s.
  const results = await Promise.allSettled(
    generateLocations(3).map((location) => fetchBatch([location], GLOBAL_MODEL)),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(refund).toHaveBeenCalledOnce();
});

test('runs at most two upstream calls at once', async () => {
  const { url, weather } = await startTestBackend();
  weather.behavior.latencyMilliseconds = 50;
  await Promise.all(generateLocations(5, 0.25).map((location) => fetchForecasts(url, [location])));

  expect(weather.calls.length).toBeGreaterThan(2);
  expect(Math.max(...weather.calls.map((call) => call.concurrency))).toBeLessThanOrEqual(2);
});

test('pauses ensemble calls for a minute after one that was billed without data', async () => {
  const { url, weather, clock } = await startTestBackend();
  weather.behavior.faults.ensemble = 'truncated';
  await fetchForecasts(url, [UTRECHT]);

  await fetchForecasts(url, [UTRECHT]);
  expect(weather.getLocationCounts('ensemble')).toEqual([1]);

  clock.advanceBy(MILLISECONDS_PER_MINUTE);
  await fetchForecasts(url, [UTRECHT]);
  expect(weather.getLocationCounts('ensemble')).toEqual([1, 1]);
});
