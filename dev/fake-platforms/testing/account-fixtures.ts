import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { generateTrack } from '../../fixtures/tracks';
import type { FakeActivity, FakeRoute } from '../fake-account';

export const TRACK_DISTANCE_M = 5000;
const TRACK = generateTrack({ distanceM: TRACK_DISTANCE_M, getElevationM: (atM) => atM / 100 });
const LATEST_TIME = Date.UTC(2027, 0, 1);

/** "Route 1" to "Route `count`", most recently edited first. Each rises 50 m going north. */
export function createRoutes(count: number, overrides: Partial<FakeRoute> = {}): FakeRoute[] {
  return range(1, count + 1).map((number) => ({
    id: String(number),
    name: `Route ${number}`,
    points: TRACK,
    updatedAt: LATEST_TIME - number * millisecondsInDay,
    ...overrides,
  }));
}

/** "Ride 1" to "Ride `count`", newest first, on the same track as the routes. */
export function createActivities(
  count: number,
  overrides: Partial<FakeActivity> = {},
): FakeActivity[] {
  return range(1, count + 1).map((number) => ({
    id: String(number),
    name: `Ride ${number}`,
    points: TRACK,
    startAt: LATEST_TIME - number * millisecondsInDay,
    speedKmh: 25,
    ...overrides,
  }));
}
