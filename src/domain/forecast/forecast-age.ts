import { millisecondsInHour } from 'date-fns/constants';

import type { RouteForecast } from './route-forecast';

const STALE_AFTER_MILLISECONDS = millisecondsInHour;

/** The server caches each location separately, so a forecast is as old as its oldest location. */
export function getForecastFetchedAt({ locations }: RouteForecast): number {
  return Math.min(...locations.map(({ fetchedAt }) => fetchedAt));
}

export function isForecastStale(fetchedAt: number, now: number): boolean {
  return now - fetchedAt > STALE_AFTER_MILLISECONDS;
}
