import { z } from 'zod';

import { libraryRecordSchema, type PlatformSummary } from './library-record';
import type { PlannedStop } from '../pacing/planned-stop';
import type { RouteShape } from '../route/route-geometry';

export const routeShapeSchema: z.ZodType<RouteShape> = z.enum(['oneway', 'outback', 'loop']);

const plannedStopSchema: z.ZodType<PlannedStop> = z.object({
  id: z.string(),
  location: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('distance'), distanceM: z.number() }),
    z.object({ kind: z.literal('turn') }),
  ]),
  departure: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('duration'), durationS: z.number() }),
    z.object({ kind: z.literal('clock-time'), minuteOfDay: z.number() }),
  ]),
});

/** A route as lists show it. Its points and its forecast are in files. */
export const routeSchema = libraryRecordSchema.extend({
  /** The platform's name for the route at the last sync. It differs from `name` after a rename. */
  externalName: z.string().nullable(),
  distanceM: z.number(),
  ascentM: z.number().nullable(),
  /** Null until the track of a platform route is first downloaded, as is `timeZone`. */
  loop: routeShapeSchema.nullable(),
  timeZone: z.string().nullable(),
  /** An encoded polyline; see `decodeOutline`. */
  outline: z.string(),
  createdAt: z.number(),
  lastUsedAt: z.number(),
  /** The ride to replay, or null for physics pacing. It stays set when that ride is deleted. */
  pacingRideId: z.string().nullable(),
  plannedStops: z.array(plannedStopSchema),
  isReversed: z.boolean(),
  forecast: z
    .object({
      fileId: z.string(),
      /** When the server fetched the oldest part of the forecast from the provider. */
      fetchedAt: z.number(),
      /** When the phone received it. */
      receivedAt: z.number(),
    })
    .nullable(),
});

export type Route = z.infer<typeof routeSchema>;

export type RouteChanges = Partial<
  Pick<Route, 'name' | 'lastUsedAt' | 'pacingRideId' | 'plannedStops' | 'isReversed'>
>;

export type PlatformRouteSummary = PlatformSummary &
  Pick<Route, 'distanceM' | 'ascentM' | 'outline' | 'createdAt'>;
