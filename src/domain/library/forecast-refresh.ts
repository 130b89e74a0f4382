import { millisecondsInMinute } from 'date-fns/constants';

import type { Route } from './route';
import { isForecastStale } from '../forecast/forecast-age';

/** The server can answer with a forecast that is already stale; asking again at once would loop. */
const MIN_REFRESH_INTERVAL_MILLISECONDS = 30 * millisecondsInMinute;

export function isForecastRefreshDue(
  { track, forecast }: Pick<Route, 'track' | 'forecast'>,
  now: number,
): boolean {
  if (!track) return false;
  if (!forecast) return true;
  // `receivedAt` is in the future after the phone's clock is set back.
  const isJustReceived = Math.abs(now - forecast.receivedAt) < MIN_REFRESH_INTERVAL_MILLISECONDS;
  return isForecastStale(forecast.fetchedAt, now) && !isJustReceived;
}

/** The fetch time of the oldest forecast of `routes`, or null when none has a forecast. */
export function getOldestFetchedAt(routes: readonly Pick<Route, 'forecast'>[]): number | null {
  const fetchTimes = routes.flatMap(({ forecast }) => forecast?.fetchedAt ?? []);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
}
