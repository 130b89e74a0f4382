import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { IncrementalTask } from '@/domain/incremental-task';
import type { TrackPoint } from '@/domain/route/route-geometry';
import { createTrackPoint, validateElevation } from '@/domain/route-file/track-point';

const POINTS_PER_STEP = 200;
const OUTDOOR_CYCLING_PATTERN = /^(cycling|e_biking|unknown):(?!indoor|virtual)/;

const trackPointSchema = z.object({ x: z.number(), y: z.number(), e: z.number().nullish() });

export const routeDetailSchema = z.object({
  route: z.object({
    activity_types: z.array(z.string()).nullish(),
    // convertTrackPoints validates the points in steps, so that the screen can draw.
    track_points: z.custom<unknown[]>(Array.isArray).nullish(),
  }),
});

type RouteDetail = z.infer<typeof routeDetailSchema>['route'];

/** A route whose sport is absent or unknown counts as cycling. */
export function isCyclingRoute({ activity_types: activityTypes }: RouteDetail): boolean {
  return !activityTypes?.length || activityTypes.some((type) => OUTDOOR_CYCLING_PATTERN.test(type));
}

function parseTrackPoint(value: unknown): TrackPoint | null {
  const { data } = trackPointSchema.safeParse(value);
  if (!data) return null;
  const point = createTrackPoint(data.y, data.x);
  return point && { ...point, elevationM: validateElevation(data.e ?? Number.NaN) };
}

/** Skips the points that lack coordinates. */
export function* convertTrackPoints(route: RouteDetail): IncrementalTask<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (const batch of chunk(route.track_points ?? [], POINTS_PER_STEP)) {
    points.push(...batch.flatMap((value) => parseTrackPoint(value) ?? []));
    yield;
  }
  return points;
}
