import { afterEach, beforeEach, expect, test } from 'vitest';

import { type FakeWeather, startFakeWeather } from './start-fake-weather';

const NOW = Date.UTC(2026, 4, 16, 9, 20);
const KNMI = 'knmi_harmonie_arome_netherlands';
const DEFAULT_QUERY = {
  latitude: '52.1',
  longitude: '5.2',
  hourly: 'wind_speed_10m',
  models: 'ecmwf_ifs',
};

let weather: FakeWeather;
beforeEach(async () => {
  weather = await startFakeWeather({ now: () => NOW });
});
afterEach(() => weather.close());

function sendQuery(query = {}, url = weather.environment.OPEN_METEO_FORECAST_URL) {
  const apikey = weather.environment.OPEN_METEO_API_KEY;
  return fetch(`${url}?${new URLSearchParams({ apikey, ...DEFAULT_QUERY, ...query })}`);
}

async function fetchReply(query = {}, url?: string) {
  const response = await sendQuery(query, url);
  return response.json();
}

test('defaults to km/h and ISO times for seven days from midnight', async () => {
  const { hourly, hourly_units } = await fetchReply();
  expect(hourly_units.wind_speed_10m).toBe('km/h');
  expect([hourly.time[0], hourly.time.at(-1)]).toEqual(['2026-05-16T00:00', '2026-05-22T23:00']);
});

test('replies with an array for several locations, numbered from the second', async () => {
  const replies = await fetchReply({ latitude: '52,53', longitude: '5,5' });
  expect(replies.map((reply) => reply.location_id)).toEqual([undefined, 1]);
});

test('drops the model suffix at each location that only one model covers', async () => {
  const replies = await fetchReply({
    latitude: '52,40',
    longitude: '5,5',
    models: `${KNMI},ecmwf_ifs`,
  });
  expect(replies.map((reply) => Object.keys(reply.hourly))).toEqual([
    ['time', `wind_speed_10m_${KNMI}`, 'wind_speed_10m_ecmwf_ifs'],
    ['time', 'wind_speed_10m'],
  ]);
});

test("gives null past a model's horizon of 60 hours", async () => {
  const { hourly } = await fetchReply({ models: KNMI, forecast_hours: '100' });
  expect(hourly.wind_speed_10m.indexOf(null)).toBe(61);
});

test('gives null and the unit "undefined" for a variable that a model lacks', async () => {
  const reply = await fetchReply({
    models: KNMI,
    hourly: 'precipitation_probability',
    forecast_hours: '2',
  });
  expect(reply).toMatchObject({
    hourly_units: { precipitation_probability: 'undefined' },
    hourly: { precipitation_probability: [null, null] },
  });
});

test('names the ensemble members from no suffix to _member50', async () => {
  const url = weather.environment.OPEN_METEO_ENSEMBLE_URL;
  const { hourly } = await fetchReply({ models: 'ecmwf_ifs025_ensemble' }, url);
  const keys = Object.keys(hourly);
  expect([keys[1], keys[2], keys.at(-1)]).toEqual([
    'wind_speed_10m',
    'wind_speed_10m_member01',
    'wind_speed_10m_member50',
  ]);
});

test.each([
  [{ models: 'knmi_harmonie' }, 400, 'invalid String value knmi_harmonie'],
  [{ models: 'jma_msm' }, 400, 'No data is available for this location'],
  [{ latitude: '91' }, 400, 'Latitude must be in range of -90 to 90°'],
  [{ latitude: '52,53' }, 400, 'must have the same number of elements'],
  [{ forecast_days: '17' }, 400, 'Forecast days is invalid'],
  [{ apikey: 'other' }, 400, 'The supplied API key is invalid.'],
  [{ apikey: '' }, 401, 'API key required'],
])('refuses %o with status %i', async (query, expectedStatus, expectedReason) => {
  const response = await sendQuery(query);
  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toEqual({
    error: true,
    reason: expect.stringContaining(expectedReason),
  });
});

test('a truncated reply has status 200 and an aborted body', async () => {
  weather.behavior.faults.forecast = 'truncated';
  const response = await sendQuery();
  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow();
});
