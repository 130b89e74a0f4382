import { z } from 'zod';

import type { TrackPoint } from '@/domain/route/route-geometry';
import { createTrackPoint, validateElevation } from '@/domain/route-file/track-point';

import { nullableNumberColumnSchema } from '../../storage/formats/column-schemas';

const isCoordinatePair = (value: unknown) =>
  Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';

const positionColumnSchema = z.custom<[lat: number, lon: number][]>(
  (column) => Array.isArray(column) && column.every(isCoordinatePair),
);

/** The streams are index-aligned, and any of them can be absent. */
export const streamsSchema = z.object({
  latlng: z.object({ data: positionColumnSchema }).optional(),
  time: z.object({ data: nullableNumberColumnSchema }).optional(),
  altitude: z.object({ data: nullableNumberColumnSchema }).optional(),
});

export function convertStreams(streams: z.infer<typeof streamsSchema>): TrackPoint[] {
  return (streams.latlng?.data ?? []).flatMap((position, index) => {
    const point = createTrackPoint(position[0], position[1]);
    const elapsedS = streams.time?.data[index] ?? null;
    if (!point || elapsedS === null) return [];
    point.time = elapsedS * 1000;
    point.elevationM = validateElevation(streams.altitude?.data[index] ?? Number.NaN);
    return [point];
  });
}
