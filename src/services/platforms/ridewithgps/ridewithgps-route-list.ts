import { z } from 'zod';

import { timestampSchema } from '../http/timestamp-schema';
import type { ListPage, RouteListEntry } from '../platform-gateway';

// The API marks no field of a route as required.
const routeSchema = z.object({
  id: z.number(),
  name: z.string().nullish(),
  distance: z.number().nullish(),
  elevation_gain: z.number().nullish(),
  archived: z.boolean().nullish(),
  created_at: timestampSchema.nullish(),
  updated_at: timestampSchema.nullish(),
});

export const routePageSchema = z.object({
  routes: z.array(routeSchema),
  meta: z.object({ pagination: z.object({ record_count: z.number(), page_count: z.number() }) }),
});

function convertRoute(route: z.infer<typeof routeSchema>): RouteListEntry {
  return {
    externalId: String(route.id),
    externalUpdatedAt: route.updated_at ?? null,
    name: route.name?.trim() ? route.name : `#${route.id}`,
    distanceM: Math.round(route.distance ?? 0),
    ascentM: route.elevation_gain ? Math.round(route.elevation_gain) : null,
    // The list has no polyline, so the outline comes with the track.
    outline: '',
    createdAt: route.created_at ?? 0,
  };
}

export function convertRoutePage(
  { routes, meta: { pagination } }: z.infer<typeof routePageSchema>,
  pageNumber: number,
): ListPage<RouteListEntry> {
  return {
    entries: routes.filter(({ archived }) => !archived).map(convertRoute),
    isLastPage: pageNumber >= pagination.page_count,
    totalCount: pagination.record_count,
  };
}
