import { expect, test } from 'vitest';

import { buildLocationForecast } from './build-location-forecast';
import { getForecastFetchedAt, isForecastStale } from './forecast-age';

test('a forecast is as old as its oldest location', () => {
  const locations = [3000, 1000, 2000].map((fetchedAt) =>
    buildLocationForecast({ lat: 52, lon: 5 }, { fetchedAt, samples: [] }),
  );
  expect(getForecastFetchedAt({ locations })).toBe(1000);
});

test('a forecast is stale after one hour', () => {
  expect(isForecastStale(0, 3_600_000)).toBe(false);
  expect(isForecastStale(0, 3_600_001)).toBe(true);
});
