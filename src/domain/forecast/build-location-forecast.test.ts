import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { createForecast, createSamples } from '@dev/fixtures/forecast';
import { getVariedWeather } from '@dev/fixtures/forecast-weather';
import { generateGeometry } from '@dev/fixtures/tracks';

import { buildLocationForecast } from './build-location-forecast';

const location = { lat: 52, lon: 5 };
const hours = [
  { windMs: 3, model: 'national', elevationM: 12 },
  { windMs: null, model: 'national', thunder: true },
  { windMs: 5, model: 'global' },
];
const samples = createSamples(location, {
  firstHourAt: 10 * millisecondsInHour,
  hourCount: 3,
  getWeather: (_, time) => hours[time / millisecondsInHour - 10],
});
const forecast = buildLocationForecast(location, { fetchedAt: 11 * millisecondsInHour, samples });

test('stores the position, times and elevation once', () => {
  expect(forecast).toMatchObject({
    ...location,
    firstHourAt: 10 * millisecondsInHour,
    fetchedAt: 11 * millisecondsInHour,
    elevationM: 12,
  });
});

test('stores a variable as a column that keeps missing values', () => {
  expect(forecast.hourly.windMs).toEqual([3, null, 5]);
});

test('stores only the hours with thunder', () => {
  expect(forecast.thunderHourIndexes).toEqual([1]);
});

test('stores a model once for each run of hours', () => {
  expect(forecast.models).toEqual([
    { fromHourIndex: 0, model: 'national' },
    { fromHourIndex: 2, model: 'global' },
  ]);
});

test('gives empty columns for no samples', () => {
  expect(buildLocationForecast(location, { fetchedAt: 0, samples: [] }).hourly.tempC).toEqual([]);
});

test('keeps nine days of a hilly 100 km route under 350 kB of JSON', () => {
  const geometry = generateGeometry({ shape: 'oneway', distanceM: 100_000, ascentMPerKm: 15 });
  const json = JSON.stringify(
    createForecast(geometry, { firstHourAt: 0, hourCount: 9 * 24, getWeather: getVariedWeather }),
  );
  expect(json.length).toBeLessThan(350_000);
});
