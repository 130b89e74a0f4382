import { mapValues, pickBy, sumBy } from 'es-toolkit';

import { recordRide } from '../../fixtures/recording';
import { ACCOUNT_ID, type FakeActivity, type FakeRoute, summarizeTrack } from '../fake-account';

const ROUTE_TYPES = { ride: 1, hike: 4 };

const formatTimestamp = (time: number) => new Date(time).toISOString().replace(/\.\d{3}/, '');

/** Writes each `id` as a JSON number with all its digits, as Strava does. */
export const stringifyWithNumericIds = (body: unknown) =>
  JSON.stringify(body).replaceAll(/"id":"(\d+)"/g, '"id":$1');

export function serializeRoute(route: FakeRoute) {
  const { distanceM, ascentM, polyline } = summarizeTrack(route.points);
  return {
    id: route.id,
    id_str: route.id,
    athlete: { id: ACCOUNT_ID },
    name: route.name,
    description: null,
    distance: distanceM + 0.25,
    elevation_gain: ascentM,
    type: route.isHike ? ROUTE_TYPES.hike : ROUTE_TYPES.ride,
    sub_type: 1,
    private: route.isPrivate ?? false,
    created_at: formatTimestamp(route.updatedAt),
    updated_at: formatTimestamp(route.updatedAt),
    map: { id: `r${route.id}`, summary_polyline: polyline },
  };
}

export function serializeActivity(activity: FakeActivity) {
  const summary = activity.points && summarizeTrack(activity.points);
  const distanceM = summary?.distanceM ?? 0;
  const movingTimeS = Math.round(distanceM / (activity.speedKmh / 3.6));
  return {
    id: activity.id,
    id_str: activity.id,
    name: activity.name,
    sport_type: activity.sportType ?? 'Ride',
    start_date: formatTimestamp(activity.startAt),
    distance: distanceM,
    moving_time: movingTimeS,
    elapsed_time: movingTimeS + sumBy(activity.stops ?? [], ({ durationS }) => durationS),
    trainer: activity.isTrainer ?? false,
    manual: !summary && !activity.isTrainer,
    device_name: 'Garmin Edge 840',
    map: { id: `a${activity.id}`, summary_polyline: summary?.polyline ?? null },
  };
}

/** Null for an activity without a track. */
export function serializeStreams(activity: FakeActivity, keys: string[]) {
  if (!activity.points) return null;
  const points = recordRide(activity.points, activity);
  const streams = {
    time: points.map(({ time }) => ((time ?? 0) - activity.startAt) / 1000),
    latlng: points.map(({ lat, lon }) => [lat, lon]),
    altitude: points.map(({ elevationM }) => elevationM),
  };
  return mapValues(
    pickBy(streams, (_data, key) => keys.includes(key)),
    (data) => ({ data, series_type: 'distance', original_size: points.length, resolution: 'high' }),
  );
}
