import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { forecastSampleSchema } from '@ridevane/api-schema/forecast';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { settingsSchema } from '@/domain/library/settings';
import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';

export const USAGE =
  'Usage: npm run --silent inspect -- FILE... [--out-and-back] [--weather JSON] [--start ISO] ' +
  '[--profile JSON] [--replay RIDE_FILE] [--calibrate RIDE_FILE]...';

const jsonSchema = z.string().transform((text, context): unknown => {
  const [error, value] = attempt<unknown, Error>(() => JSON.parse(text));
  if (error) context.addIssue(error.message);
  return value;
});

const profileSchema = z
  .partialRecord(z.enum(Object.keys(DEFAULT_RIDER_PROFILE)), z.unknown())
  .transform((fields): unknown => ({ ...DEFAULT_RIDER_PROFILE, ...fields }))
  .pipe(settingsSchema.shape.profile);

const magnitudeSchema = z.number().nonnegative().nullable();
const weatherSchema = forecastSampleSchema
  .extend({ windMs: magnitudeSchema, gustMs: magnitudeSchema, precipMm: magnitudeSchema })
  .partial()
  .strict();

const instantSchema = z.iso
  .datetime({ offset: true, error: 'Expected an instant such as 2027-06-15T10:00:00Z' })
  .transform(Date.parse);

const ridePathSchema = z
  .string()
  .refine(existsSync, { error: ({ input }) => `RIDE_FILE "${String(input)}" does not exist` });

const optionsSchema = z.object({
  files: z.array(z.string()).min(1, 'Expected at least one FILE'),
  'out-and-back': z.boolean().default(false),
  weather: jsonSchema.pipe(weatherSchema).optional(),
  start: instantSchema.optional(),
  profile: jsonSchema.pipe(profileSchema).default(DEFAULT_RIDER_PROFILE),
  replay: ridePathSchema.optional(),
  calibrate: z.array(ridePathSchema).default([]),
});

export type InspectOptions = z.infer<typeof optionsSchema>;

/** Throws an error whose message names the invalid option. */
export function parseInspectOptions(args: string[]): InspectOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'out-and-back': { type: 'boolean' },
      weather: { type: 'string' },
      start: { type: 'string' },
      profile: { type: 'string' },
      replay: { type: 'string' },
      calibrate: { type: 'string', multiple: true },
    },
  });
  const result = optionsSchema.safeParse({ ...values, files: positionals });
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
