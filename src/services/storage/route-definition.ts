import { compact, pick } from 'es-toolkit';

import { encodeOutline } from '@/domain/library/outline';
import { type PlatformRouteSummary, type Route, routeSchema } from '@/domain/library/route';
import { buildOutline } from '@/domain/route/build-outline';
import type { RouteGeometry } from '@/domain/route/route-geometry';

import { encodeGeometry, storedGeometrySchema } from './formats/geometry-format';
import type { RecordDefinition } from './records/record-definition';

export const NEW_ROUTE_FIELDS = {
  pacingRideId: null,
  plannedStops: [],
  isReversed: false,
  forecast: null,
} satisfies Partial<Route>;

export function summarizeGeometry({ points, distanceM, ascentM, loop, timeZone }: RouteGeometry) {
  return { distanceM, ascentM, loop, timeZone, outline: encodeOutline(buildOutline(points)) };
}

export const ROUTE_DEFINITION: RecordDefinition<Route, RouteGeometry, PlatformRouteSummary> = {
  keyPrefix: 'route:',
  recordSchema: routeSchema,
  listFileIds: ({ track, forecast }) => compact([track?.fileId, forecast?.fileId]),
  removeTrack: (route) => ({ ...route, track: null, forecast: null }),
  encodeTrack: encodeGeometry,
  trackSchema: storedGeometrySchema,
  summarizeTrack: summarizeGeometry,

  createFromSummary: (summary) => ({
    ...summary,
    ...NEW_ROUTE_FIELDS,
    externalName: summary.name,
    loop: null,
    timeZone: null,
    lastUsedAt: summary.externalUpdatedAt ?? summary.createdAt,
  }),

  updateFromSummary: (route, summary) => ({
    ...route,
    ...summary,
    // Figures measured on the track win, so that a list agrees with Route Detail.
    ...(route.track && pick(route, ['distanceM', 'ascentM', 'outline'])),
    // The rider's own name stays until the route is renamed on the platform.
    name: summary.name === route.externalName ? route.name : summary.name,
    externalName: summary.name,
  }),
};
