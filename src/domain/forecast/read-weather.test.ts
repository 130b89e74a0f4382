import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { createSamples, type WeatherOverrides } from '@dev/fixtures/forecast';

import { buildLocationForecast } from './build-location-forecast';
import { readWeather } from './read-weather';

function createLocationForecast(...hours: WeatherOverrides[]) {
  const location = { lat: 52, lon: 5 };
  const samples = createSamples(location, {
    firstHourAt: 0,
    hourCount: hours.length,
    getWeather: (_, time) => hours[time / millisecondsInHour],
  });
  return buildLocationForecast(location, { fetchedAt: 0, samples });
}

test('scales wind to rider height by 0.7624 and leaves gusts as forecast', () => {
  const weather = readWeather(createLocationForecast({ windMs: 10, gustMs: 15 }), 0);
  expect(weather).toMatchObject({ windMs: expect.closeTo(7.624, 3), gustMs: 15 });
});

test('reads wind and temperature at the nearest hour', () => {
  const forecast = createLocationForecast(
    { windDirDeg: 90, tempC: 10, model: 'national' },
    { windDirDeg: 180, tempC: 12, model: 'global' },
  );
  expect([
    readWeather(forecast, 29 * millisecondsInMinute),
    readWeather(forecast, 31 * millisecondsInMinute),
  ]).toMatchObject([
    { windFromDeg: 90, tempC: 10, model: 'national' },
    { windFromDeg: 180, tempC: 12, model: 'global' },
  ]);
});

test('reads gusts, rain and thunder in the hour that contains the time', () => {
  const forecast = createLocationForecast(
    { gustMs: 9, precipMm: 2, precipProb: 80, thunder: true },
    {},
  );
  expect([
    readWeather(forecast, 59 * millisecondsInMinute),
    readWeather(forecast, millisecondsInHour),
  ]).toMatchObject([
    { gustMs: 9, precipMmPerH: 2, precipProb: 80, thunder: true },
    { gustMs: 0, precipMmPerH: 0, precipProb: 0, thunder: false },
  ]);
});

test.each(['windMs', 'windDirDeg', 'gustMs', 'tempC', 'apparentC', 'precipMm'])(
  'gives no weather when %s is missing',
  (variable) => {
    expect(readWeather(createLocationForecast({ [variable]: null }), 0)).toBeNull();
  },
);

test('keeps a missing probability and ensemble as null', () => {
  const forecast = createLocationForecast({ precipProb: null, ensembleWindP90: null });
  expect(readWeather(forecast, 0)).toMatchObject({ precipProb: null, ensembleWindMs: null });
});

test.each([-1, 90])('gives no weather at minute %i of a forecast for 00:00 and 01:00', (minute) => {
  expect(readWeather(createLocationForecast({}, {}), minute * millisecondsInMinute)).toBeNull();
});
