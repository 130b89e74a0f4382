import { z } from 'zod';

import type { IncrementalTask } from '@/domain/incremental-task';
import { decodeOutline } from '@/domain/library/outline';
import { createTrackSignature } from '@/domain/ride/track-signature';

import { summaryPolylineSchema } from './strava-routes';
import { timestampSchema } from '../http/timestamp-schema';
import type { RideListEntry } from '../platform-gateway';

const OUTDOOR_CYCLING_SPORT_TYPES = new Set([
  'Ride',
  'GravelRide',
  'MountainBikeRide',
  'EBikeRide',
  'EMountainBikeRide',
  'Handcycle',
  'Velomobile',
]);

export const activitySchema = z.object({
  id: z.number(),
  id_str: z.string().optional(),
  name: z.string(),
  sport_type: z.string(),
  start_date: timestampSchema,
  distance: z.number(),
  moving_time: z.number(),
  elapsed_time: z.number(),
  trainer: z.boolean().nullish(),
  manual: z.boolean().nullish(),
  device_name: z.string().nullish(),
  map: summaryPolylineSchema,
});

type Activity = z.infer<typeof activitySchema>;

function isOutdoorRide({ sport_type, trainer, manual, map }: Activity) {
  return OUTDOOR_CYCLING_SPORT_TYPES.has(sport_type) && !trainer && !manual && map !== '';
}

export function* convertActivities(activities: Activity[]): IncrementalTask<RideListEntry[]> {
  const entries: RideListEntry[] = [];
  for (const activity of activities.filter(isOutdoorRide)) {
    entries.push({
      externalId: activity.id_str ?? String(activity.id),
      externalUpdatedAt: null,
      name: activity.name,
      startedAt: activity.start_date,
      distanceM: Math.round(activity.distance),
      elapsedTimeS: activity.elapsed_time,
      movingTimeS: activity.moving_time,
      signature: createTrackSignature(decodeOutline(activity.map)),
      deviceName: activity.device_name ?? null,
    });
    yield;
  }
  return entries;
}
