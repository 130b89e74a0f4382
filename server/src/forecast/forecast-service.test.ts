import { chunk, range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { WEATHER_SCENARIOS } from '@dev/fake-weather/scenarios';
import { fetchForecasts } from '@dev/server/forecast-requests';
import { generateLocations, startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '../clock.ts';

const KNMI = 'knmi_harmonie_arome_netherlands';

test("a sample holds the provider's weather for its cell and hour", async () => {
  const { url } = await startTestBackend({ weatherScenario: 'heavy-rain' });
  const time = Date.UTC(2026, 4, 18, 9);
  const expected = WEATHER_SCENARIOS['heavy-rain'](UTRECHT, time);

  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples.find((sample) => sample.time === time)).toMatchObject({
    windMs: expect.closeTo(expected.windMs, 1),
    windDirDeg: expect.closeTo(expected.windFromDeg, 0),
    gustMs: expect.closeTo(expected.gustMs, 1),
    precipMm: expect.closeTo(expected.precipMm, 1),
    precipProb: 100,
  });
});

test('answers in request order, including repeats, the poles and the date line', async () => {
  const { url } = await startTestBackend();
  const locations = [UTRECHT, { lat: -90, lon: -180 }, { lat: 90, lon: 180 }, UTRECHT];
  const forecasts = await fetchForecasts(url, locations);
  expect(forecasts.map(({ samples }) => samples[0])).toMatchObject(locations);
});

test('starts 3 hours before the hour of the fetch', async () => {
  const { url } = await startTestBackend();
  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples[0].time).toBe(Date.UTC(2026, 4, 16, 6));
});

test('the oldest cached forecast that is served still covers 8 days', async () => {
  const { url, weather, clock } = await startTestBackend();
  await fetchForecasts(url, [UTRECHT]);
  weather.behavior.scenario = 'outage';
  clock.advanceBy(12 * MILLISECONDS_PER_HOUR - 1);

  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples.at(-1).time).toBeGreaterThanOrEqual(clock.now() + 8 * MILLISECONDS_PER_DAY);
});

test('a stale ensemble covers every hour of a new forecast', async () => {
  const { url, weather, clock } = await startTestBackend();
  await fetchForecasts(url, [UTRECHT]);
  weather.behavior.faults.ensemble = 'overloaded';
  clock.advanceBy(12 * MILLISECONDS_PER_HOUR - 1);

  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples.filter((sample) => sample.ensembleWindP10 === null)).toEqual([]);
});

test.each([
  ['the national model, then the global one', UTRECHT, [KNMI, 'ecmwf_ifs']],
  ['the global model outside every region', { lat: -34.9, lon: 138.6 }, ['ecmwf_ifs']],
  ["the global model in a region's uncovered corner", { lat: 24.1, lon: -66.6 }, ['ecmwf_ifs']],
])('samples name %s', async (_description, location, expectedModels) => {
  const { url } = await startTestBackend();
  const [{ samples }] = await fetchForecasts(url, [location]);
  expect(uniq(samples.map((sample) => sample.model))).toEqual(expectedModels);
});

test('reports thunder in its own hours where the national model cannot emit it', async () => {
  const { url } = await startTestBackend({ weatherScenario: 'thunder' });
  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  const thunderHours = samples
    .filter((sample) => sample.model === KNMI && sample.thunder)
    .map((sample) => new Date(sample.time).getUTCHours());
  expect(uniq(thunderHours)).toEqual(range(12, 19));
});

test.each(['insufficient-plan', 'truncated', 'unresponsive'] as const)(
  'the forecast arrives without a spread after the ensemble fault "%s"',
  async (fault) => {
    const environment = { OPEN_METEO_TIMEOUT_MILLISECONDS: '3000' };
    const { url, weather } = await startTestBackend({ environment });
    weather.behavior.faults.ensemble = fault;

    const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
    expect(samples[0]).toMatchObject({ windMs: expect.any(Number), ensembleWindP10: null });
  },
);

test('the spread returns as soon as the ensemble recovers', async () => {
  const { url, weather } = await startTestBackend();
  weather.behavior.faults.ensemble = 'overloaded';
  await fetchForecasts(url, [UTRECHT]);
  weather.behavior.faults = {};

  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples[0].ensembleWindP10).toBeLessThan(samples[0].ensembleWindP90);
});

test.each([
  ['one cold route of 2,000 km', chunk(generateLocations(450, 0.04), 25)],
  ['50 routes of two requests each', range(100).map(() => [UTRECHT])],
])('the default limits admit %s', async (_description, requests) => {
  const { url } = await startTestBackend();
  for (const locations of requests) {
    expect(await fetchForecasts(url, locations)).toHaveLength(locations.length);
  }
});
