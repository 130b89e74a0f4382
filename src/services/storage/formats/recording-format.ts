import { z } from 'zod';

import { type Recording, recordingSchema } from '@/domain/ride/recording';

import { haveEqualLengths, nullableNumberColumnSchema, numberColumnSchema } from './column-schemas';

const samplesSchema = z
  .object({
    lat: numberColumnSchema,
    lon: numberColumnSchema,
    elevationM: nullableNumberColumnSchema,
    distanceM: numberColumnSchema,
    movingTimeS: numberColumnSchema,
  })
  .refine((columns) => haveEqualLengths(columns) && columns.lat.length >= 2)
  .transform(({ lat, lon, elevationM, distanceM, movingTimeS }) =>
    lat.map((sampleLat, index) => ({
      lat: sampleLat,
      lon: lon[index] ?? 0,
      elevationM: elevationM[index] ?? null,
      distanceM: distanceM[index] ?? 0,
      movingTimeS: movingTimeS[index] ?? 0,
    })),
  );

export const storedRecordingSchema: z.ZodType<Recording> = recordingSchema.extend({
  samples: samplesSchema,
});

export function encodeRecording({ samples, ...totals }: Recording) {
  const columns: z.input<typeof samplesSchema> = {
    lat: samples.map((sample) => sample.lat),
    lon: samples.map((sample) => sample.lon),
    elevationM: samples.map((sample) => sample.elevationM),
    distanceM: samples.map((sample) => sample.distanceM),
    movingTimeS: samples.map((sample) => sample.movingTimeS),
  };
  return { ...totals, samples: columns };
}
