import { z } from 'zod';

import {
  DEFAULT_RIDER_PROFILE,
  type RiderProfile,
  RIDING_POSITIONS,
} from '../pacing/rider-profile';
import { DEFAULT_RIDING_HOURS, type RidingHours } from '../schedule/riding-hours';
import { unitPreferenceSchema } from '../units/units';

const paceSchema = z.object({
  flatSpeedKmh: z.number().positive(),
  climbingEffort: z.number(),
  descentLimitKmh: z.number().positive(),
});

const profileSchema: z.ZodType<RiderProfile> = paceSchema.extend({
  weightKg: z.number().positive(),
  bikeKg: z.number().positive(),
  position: z.enum(RIDING_POSITIONS),
  coldSensitivity: z.number(),
  carbsGPerH: z.number(),
});

const timeWindowSchema = z.object({ fromMinute: z.number(), toMinute: z.number() });

const ridingHoursSchema: z.ZodType<RidingHours> = z.object({
  weekdays: timeWindowSchema.nullable(),
  weekends: timeWindowSchema.nullable(),
});

export const settingsSchema = z.object({
  profile: profileSchema,
  units: unitPreferenceSchema,
  ridingHours: ridingHoursSchema,
  isOnboardingCompleted: z.boolean(),
  /** What a reset of the calibration restores. Null when no calibration is applied. */
  paceBeforeCalibration: paceSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  profile: DEFAULT_RIDER_PROFILE,
  units: 'auto',
  ridingHours: DEFAULT_RIDING_HOURS,
  isOnboardingCompleted: false,
  paceBeforeCalibration: null,
};
