import { millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { getOldestFetchedAt, isForecastRefreshDue } from './forecast-refresh';

const NOW = Date.UTC(2026, 5, 1, 8);
const track = { fileId: 'track', expiresAt: null };

test('a route without a forecast is due', () => {
  expect(isForecastRefreshDue({ track, forecast: null }, NOW)).toBe(true);
});

test('a route without a track is never due', () => {
  expect(isForecastRefreshDue({ track: null, forecast: null }, NOW)).toBe(false);
});

test.each([
  [59, 59, false],
  [61, 61, true],
  [180, 29, false],
  [180, 30, true],
  [180, -1440, true],
])(
  'a forecast fetched %i min ago and received %i min ago is due: %s',
  (fetchedAgeMin, receivedAgeMin, expected) => {
    const forecast = {
      fileId: 'forecast',
      fetchedAt: NOW - fetchedAgeMin * millisecondsInMinute,
      receivedAt: NOW - receivedAgeMin * millisecondsInMinute,
    };

    expect(isForecastRefreshDue({ track, forecast }, NOW)).toBe(expected);
  },
);

test('a list of routes is as old as its oldest forecast', () => {
  const routes = [300, 100].map((fetchedAt) => ({
    forecast: { fileId: 'forecast', fetchedAt, receivedAt: 400 },
  }));

  expect(getOldestFetchedAt([...routes, { forecast: null }])).toBe(100);
});

test('a list of routes without forecasts has no fetch time', () => {
  expect(getOldestFetchedAt([{ forecast: null }])).toBeNull();
});
