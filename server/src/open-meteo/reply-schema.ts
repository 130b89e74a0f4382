import { z } from 'zod';

import { MILLISECONDS_PER_HOUR } from '../clock.ts';

const columnSchema = z.array(z.number().nullable());

const timesSchema = z
  .array(z.number().transform((epochS) => epochS * 1000))
  .min(2)
  .refine(([firstTime = 0, ...laterTimes]) =>
    laterTimes.every((time, index) => time === firstTime + (index + 1) * MILLISECONDS_PER_HOUR),
  );

const locationReplySchema = z
  .object({
    elevation: z.number().nullish(),
    hourly: z.object({ time: timesSchema }).catchall(columnSchema),
  })
  .transform(({ elevation, hourly: { time, ...columns } }) => ({
    elevationM: elevation ?? null,
    times: time,
    columns,
  }));

/** Open-Meteo replies with an object for one location, and an array in request order for several. */
export const replySchema = z.union([
  z.array(locationReplySchema),
  locationReplySchema.transform((reply) => [reply]),
]);

/** One value for each hour. */
export type Column = z.infer<typeof columnSchema>;
export type LocationReply = z.infer<typeof locationReplySchema>;
