import { z } from 'zod';

const recordingSampleSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number().nullable(),
  /** Distance from the start, without the GPS drift during stops. */
  distanceM: z.number(),
  /** Time since the start, without the stops. */
  movingTimeS: z.number(),
});

const stopSchema = z.object({ atM: z.number(), durationS: z.number() });

/** The timed track of a ride that really happened. */
export const recordingSchema = z.object({
  startedAt: z.number(),
  distanceM: z.number().positive(),
  elapsedTimeS: z.number().positive(),
  movingTimeS: z.number().positive(),
  samples: z.array(recordingSampleSchema).min(2),
  stops: z.array(stopSchema),
});

export type RecordingSample = z.infer<typeof recordingSampleSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type Recording = z.infer<typeof recordingSchema>;
