import { z } from 'zod';

import type { IncrementalTask } from '@/domain/incremental-task';
import { decodeOutline, encodeOutline } from '@/domain/library/outline';
import { buildOutline } from '@/domain/route/build-outline';

import { timestampSchema } from '../http/timestamp-schema';
import type { RouteListEntry } from '../platform-gateway';

/** Ride, gravel ride and mountain bike ride. */
const CYCLING_ROUTE_TYPES = new Set([1, 6, 7]);

/** The `map` field of a route or an activity, as its encoded summary polyline or ''. */
export const summaryPolylineSchema = z
  .object({ summary_polyline: z.string().nullish() })
  .nullish()
  .transform((map) => map?.summary_polyline ?? '');

export const routeSchema = z.object({
  // The numeric `id` exceeds 2^53, so JSON.parse corrupts it.
  id_str: z.string(),
  name: z.string(),
  type: z.number(),
  distance: z.number(),
  elevation_gain: z.number().nullish(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
  map: summaryPolylineSchema,
});

export function* convertRoutes(
  routes: z.infer<typeof routeSchema>[],
): IncrementalTask<RouteListEntry[]> {
  const entries: RouteListEntry[] = [];
  for (const route of routes.filter(({ type }) => CYCLING_ROUTE_TYPES.has(type))) {
    entries.push({
      externalId: route.id_str,
      externalUpdatedAt: route.updated_at,
      name: route.name,
      distanceM: Math.round(route.distance),
      ascentM: route.elevation_gain ? Math.round(route.elevation_gain) : null,
      outline: encodeOutline(buildOutline(decodeOutline(route.map))),
      createdAt: route.created_at,
    });
    yield;
  }
  return entries;
}
