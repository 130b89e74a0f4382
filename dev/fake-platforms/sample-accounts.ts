import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { FakeAccount, FakeActivity, FakeRoute } from './fake-account';
import { generateTrack, type TrackOptions } from '../fixtures/tracks';

type RouteDefinition = TrackOptions & Pick<FakeRoute, 'name' | 'isHike' | 'isPrivate'>;

const FLANDERS = { start: { lat: 50.84, lon: 3.6 }, ascentMPerKm: 9 };
const EIFEL = { start: { lat: 50.55, lon: 6.24 }, ascentMPerKm: 15 };

// More routes than a sync downloads, so that the last ones show "Open for forecast".
const STRAVA_ROUTES: RouteDefinition[] = [
  { name: 'Kwaremont coffee loop', shape: 'loop', distanceM: 64_000 },
  { name: 'Scheldt towpath', shape: 'outback', distanceM: 42_000, ascentMPerKm: 1 },
  { name: 'Tuesday chaingang', shape: 'loop', distanceM: 38_000, ascentMPerKm: 4 },
  { name: 'Commute to Ghent', shape: 'oneway', distanceM: 29_000, isPrivate: true },
  { name: 'Five cobbled climbs', shape: 'loop', distanceM: 81_000, ascentMPerKm: 13 },
  { name: 'Recovery spin', shape: 'loop', distanceM: 24_000, ascentMPerKm: 2 },
  { name: 'Muur and back', shape: 'outback', distanceM: 58_000 },
  { name: 'Zwalm valley mills', shape: 'loop', distanceM: 52_000 },
  { name: 'Pays des Collines', shape: 'loop', distanceM: 96_000, ascentMPerKm: 12 },
  { name: 'Winter base ride', shape: 'loop', distanceM: 110_000, ascentMPerKm: 3 },
  { name: 'Kluisberg repeats', shape: 'outback', distanceM: 34_000, ascentMPerKm: 14 },
  { name: 'Spring sportive', shape: 'loop', distanceM: 144_000 },
  { name: 'Forest walk', shape: 'loop', distanceM: 9000, isHike: true },
];

const RIDE_WITH_GPS_ROUTES: RouteDefinition[] = [
  { name: 'Rursee circuit', shape: 'loop', distanceM: 72_000 },
  { name: 'Vennbahn to Aachen', shape: 'oneway', distanceM: 48_000, ascentMPerKm: 5 },
  { name: 'Eifel brevet', shape: 'loop', distanceM: 205_000 },
  { name: 'High Fens boardwalk', shape: 'loop', distanceM: 12_000, isHike: true },
];

/** Fixed, because a new edit time would invalidate the app's tracks at each restart. */
const LAST_EDITED_AT = Date.UTC(2026, 3, 1);

function generateRoutes(definitions: RouteDefinition[], region: TrackOptions, firstId: bigint) {
  return definitions.map(({ name, isHike, isPrivate, ...trackOptions }, index) => ({
    id: String(firstId + BigInt(index)),
    name,
    isHike,
    isPrivate,
    updatedAt: LAST_EDITED_AT - index * millisecondsInDay,
    points: generateTrack({
      ...region,
      seed: 40 + index,
      bearingDeg: 130 * index,
      ...trackOptions,
    }),
  }));
}

/** Seven weekly rides on each of the first two routes, and three activities that are not listed. */
function generateActivities(routes: FakeRoute[], now: number): FakeActivity[] {
  const lastMorning = now - (now % millisecondsInDay) - 16 * millisecondsInHour;
  const rides = routes.slice(0, 2).flatMap(({ points }, routeIndex) =>
    [20, 0, 35, 15, 0, 25, 10].map((stopMinutes, weekIndex) => ({
      name: stopMinutes > 0 ? 'Coffee Ride' : 'Morning Ride',
      points,
      startAt: lastMorning - (7 * weekIndex + 3 * routeIndex) * millisecondsInDay,
      speedKmh: 26 + (weekIndex % 4),
      stops: [
        { atM: 4200, durationS: 80, driftM: 3 },
        { atM: 31_000, durationS: stopMinutes * 60, isAutoPaused: true },
      ].filter(({ durationS }) => durationS > 0),
    })),
  );
  const common = { startAt: lastMorning, speedKmh: 10, points: routes.at(-1)?.points ?? null };
  return [
    ...rides,
    { ...common, name: 'Morning Run', sportType: 'Run' },
    { ...common, name: 'Virtual race', sportType: 'VirtualRide' },
    { ...common, name: 'Rollers', isTrainer: true, points: null },
  ].map((activity, index) => ({ ...activity, id: String(15_000_000_000 + index) }));
}

export function generateSampleAccounts(now: number): Record<'strava' | 'rideWithGps', FakeAccount> {
  const stravaRoutes = generateRoutes(STRAVA_ROUTES, FLANDERS, 3_300_000_000_000_000_001n);
  const rideWithGpsRoutes = generateRoutes(RIDE_WITH_GPS_ROUTES, EIFEL, 48_000_001n);
  return {
    strava: { routes: stravaRoutes, activities: generateActivities(stravaRoutes, now) },
    rideWithGps: { routes: rideWithGpsRoutes, activities: [] },
  };
}
