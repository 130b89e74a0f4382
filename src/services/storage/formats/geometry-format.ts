import { z } from 'zod';

import { routeShapeSchema } from '@/domain/library/route';
import type { RouteGeometry } from '@/domain/route/route-geometry';

import { haveEqualLengths, nullableNumberColumnSchema, numberColumnSchema } from './column-schemas';

const pointsSchema = z
  .object({
    lat: numberColumnSchema,
    lon: numberColumnSchema,
    elevationM: nullableNumberColumnSchema,
    distanceM: numberColumnSchema,
  })
  .refine((columns) => haveEqualLengths(columns) && columns.lat.length >= 2)
  .transform(({ lat, lon, elevationM, distanceM }) =>
    lat.map((pointLat, index) => ({
      lat: pointLat,
      lon: lon[index] ?? 0,
      elevationM: elevationM[index] ?? null,
      distanceM: distanceM[index] ?? 0,
    })),
  );

export const storedGeometrySchema: z.ZodType<RouteGeometry> = z.object({
  points: pointsSchema,
  distanceM: z.number(),
  ascentM: z.number().nullable(),
  loop: routeShapeSchema,
  turnIndex: z.int(),
  timeZone: z.string(),
});

export function encodeGeometry({ points, ...totals }: RouteGeometry) {
  const columns: z.input<typeof pointsSchema> = {
    lat: points.map((point) => point.lat),
    lon: points.map((point) => point.lon),
    elevationM: points.map((point) => point.elevationM),
    distanceM: points.map((point) => point.distanceM),
  };
  return { ...totals, points: columns };
}
