import { expect, test } from 'vitest';

import { parseConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://db.example/app',
  OPEN_METEO_API_KEY: 'key',
};

test('needs only the database URL and the API key', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    PORT: 8787,
    TRUSTED_PROXY_COUNT: 0,
    OPEN_METEO_FORECAST_URL: 'https://customer-api.open-meteo.com/v1/forecast',
    OPEN_METEO_ENSEMBLE_URL: 'https://customer-ensemble-api.open-meteo.com/v1/ensemble',
    oauth: { strava: null, ridewithgps: null },
  });
});

test('treats an empty variable as unset, not as 0', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, DAILY_UPSTREAM_BUDGET: '' });
  expect(config.DAILY_UPSTREAM_BUDGET).toBe(160_000);
});

test('needs no API key for other hosts', () => {
  const config = parseConfig({
    DATABASE_URL: REQUIRED_VARIABLES.DATABASE_URL,
    OPEN_METEO_FORECAST_URL: 'https://weather.example/v1/forecast',
    OPEN_METEO_ENSEMBLE_URL: 'https://weather.example/v1/ensemble',
  });
  expect(config.OPEN_METEO_API_KEY).toBeUndefined();
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.example/app'],
  ['OPEN_METEO_API_KEY', undefined],
  ['OPEN_METEO_FORECAST_URL', 'weather.example'],
  ['OPEN_METEO_TIMEOUT_MILLISECONDS', '10000'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['STRAVA_API_URL', 'strava'],
])('refuses %s = %s by name', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}:`);
});

test('does not repeat an invalid value, which may be a secret', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: 'secret-value' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret-value') }),
  );
});
