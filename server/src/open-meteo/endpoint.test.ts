import { expect, test } from 'vitest';

import { fetchForecasts, postLocations } from '@dev/server/forecast-requests';
import { generateLocations, startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { MILLISECONDS_PER_MINUTE } from '../clock.ts';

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
  for (const response of responses)
    expect(await response.text()).toContain('did not answer in time');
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
