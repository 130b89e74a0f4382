import { millisecondsInHour } from 'date-fns/constants';
import { delay } from 'es-toolkit';

import { buildLocationForecast } from '@/domain/forecast/build-location-forecast';
import type { Position } from '@/domain/route/route-geometry';
import type { Clock } from '@/services/clock';
import {
  FORECAST_TIMEOUT_MILLISECONDS,
  type ForecastClient,
} from '@/services/forecast/forecast-client';

import { createSamples, type WeatherOverrides } from '../fixtures/forecast';

const PAST_HOUR_COUNT = 3;

export type StubWeather =
  WeatherOverrides | ((location: Position, time: number) => WeatherOverrides);

/** `failing` rejects at once, and `slow` when the real client's timeout has passed. */
type StubMode = 'ok' | 'failing' | 'slow';

export interface StubForecastClient extends ForecastClient {
  /** The locations of each call so far. */
  requests: Position[][];
  setWeather: (weather: StubWeather) => void;
  setMode: (mode: StubMode) => void;
  /** Makes later forecasts look as if the server had fetched them at `fetchedAt`. */
  setFetchedAt: (fetchedAt: number) => void;
}

export function createStubForecastClient(options: {
  clock: Clock;
  weather?: StubWeather;
}): StubForecastClient {
  const requests: Position[][] = [];
  let weather = options.weather ?? {};
  let mode: StubMode = 'ok';
  let fetchedAt: number | null = null;

  function createLocationForecast(location: Position) {
    const now = options.clock.now();
    const samples = createSamples(location, {
      firstHourAt: now - PAST_HOUR_COUNT * millisecondsInHour,
      getWeather: (position, time) =>
        typeof weather === 'function' ? weather(position, time) : weather,
    });
    return buildLocationForecast(location, { fetchedAt: fetchedAt ?? now, samples });
  }

  return {
    requests,
    setWeather: (value) => {
      weather = value;
    },
    setMode: (value) => {
      mode = value;
    },
    setFetchedAt: (value) => {
      fetchedAt = value;
    },
    fetchForecast: async (locations) => {
      requests.push(locations);
      if (mode === 'ok') return { locations: locations.map(createLocationForecast) };
      if (mode === 'slow') await delay(FORECAST_TIMEOUT_MILLISECONDS);
      throw new Error('The stub forecast client is set to fail.');
    },
  };
}
