import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { fetchForecasts, postLocations } from '@dev/server/forecast-requests';
import {
  generateLocations,
  startTestBackend,
  TEST_START_AT,
  UTRECHT,
} from '@dev/server/start-test-backend';

import { MILLISECONDS_PER_HOUR } from '../clock.ts';

const BERLIN = { lat: 52.5, lon: 13.4 };

async function startOutageWithCacheAge(hours: number) {
  const backend = await startTestBackend();
  await fetchForecasts(backend.url, [UTRECHT]);
  backend.clock.advanceBy(hours * MILLISECONDS_PER_HOUR);
  backend.weather.behavior.scenario = 'outage';
  return backend;
}

describe('sharing', () => {
  test('another location in a cached cell costs no upstream call', async () => {
    const { url, weather } = await startTestBackend();
    await fetchForecasts(url, [UTRECHT]);
    await fetchForecasts(url, [{ lat: 52.109, lon: 5.191 }]);
    expect(weather.calls).toHaveLength(2);
  });

  test('an overlapping route fetches only its new cells', async () => {
    const { url, weather } = await startTestBackend();
    await fetchForecasts(url, generateLocations(3));
    await fetchForecasts(url, generateLocations(5));
    expect(weather.getLocationCounts('forecast')).toEqual([3, 2]);
  });

  test('20 locations from 52.10° to 52.48° share 3 ensemble cells', async () => {
    const { url, weather } = await startTestBackend();
    await fetchForecasts(url, generateLocations(20));
    expect(weather.getLocationCounts('ensemble')).toEqual([3]);
  });

  test('misses are batched into one call for each model', async () => {
    const { url, weather } = await startTestBackend();
    await fetchForecasts(url, [UTRECHT, BERLIN, ...generateLocations(20)]);
    expect(new Set(weather.getLocationCounts('forecast'))).toEqual(new Set([20, 1]));
  });

  test('simultaneous misses share one upstream call', async () => {
    const { url, weather } = await startTestBackend();
    weather.behavior.latencyMilliseconds = 50;
    await Promise.all(range(20).map(() => fetchForecasts(url, [UTRECHT])));
    expect(weather.calls).toHaveLength(2);
  });

  test('simultaneous misses in one ensemble cell share its call', async () => {
    const { url, weather } = await startTestBackend();
    weather.behavior.latencyMilliseconds = 50;
    await Promise.all(generateLocations(2).map((location) => fetchForecasts(url, [location])));
    expect(weather.getLocationCounts('ensemble')).toEqual([1]);
  });

  test('a second instance serves what the first one fetched', async () => {
    const firstInstance = await startTestBackend();
    const secondInstance = await startTestBackend({
      environment: { DATABASE_URL: firstInstance.databaseUrl },
    });
    const forecasts = await fetchForecasts(firstInstance.url, [UTRECHT]);

    expect(await fetchForecasts(secondInstance.url, [UTRECHT])).toEqual(forecasts);
    expect(secondInstance.weather.calls).toEqual([]);
  });
});

describe('lifetime', () => {
  test.each([
    { model: 'KNMI Harmonie', endpoint: 'forecast', location: UTRECHT, hours: 1 },
    { model: 'ICON-D2', endpoint: 'forecast', location: BERLIN, hours: 3 },
    { model: 'global', endpoint: 'forecast', location: { lat: -34.9, lon: 138.6 }, hours: 6 },
    { model: 'ensemble', endpoint: 'ensemble', location: UTRECHT, hours: 6 },
  ] as const)(
    'the $model cell is fetched again after $hours h',
    async ({ endpoint, location, hours }) => {
      const { url, weather, clock } = await startTestBackend();
      await fetchForecasts(url, [location]);

      clock.advanceBy(hours * MILLISECONDS_PER_HOUR - 1);
      await fetchForecasts(url, [location]);
      expect(weather.getLocationCounts(endpoint)).toEqual([1]);

      clock.advanceBy(1);
      await fetchForecasts(url, [location]);
      expect(weather.getLocationCounts(endpoint)).toEqual([1, 1]);
    },
  );
});

describe('during a provider outage', () => {
  test('a stale forecast is served with its true fetch time', async () => {
    const { url } = await startOutageWithCacheAge(11);
    expect(await fetchForecasts(url, [UTRECHT])).toMatchObject([{ fetchedAt: TEST_START_AT }]);
  });

  test('a forecast that is 12 h old is not served', async () => {
    const { url } = await startOutageWithCacheAge(12);
    expect(await postLocations(url, [UTRECHT])).toHaveProperty('status', 502);
  });

  test('one uncached location fails the request, so that no route is partly covered', async () => {
    const { url } = await startOutageWithCacheAge(0);
    expect(await postLocations(url, [UTRECHT, BERLIN])).toHaveProperty('status', 502);
  });

  test('the first request after it ends gets a new forecast', async () => {
    const { url, weather, clock } = await startOutageWithCacheAge(2);
    await fetchForecasts(url, [UTRECHT]);
    weather.behavior.scenario = 'calm';
    expect(await fetchForecasts(url, [UTRECHT])).toMatchObject([{ fetchedAt: clock.now() }]);
  });
});
