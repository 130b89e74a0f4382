import { z } from 'zod';

const unitsSchema = z.object({
  /** Also selects the units of speed and elevation. */
  distance: z.enum(['km', 'mi']),
  temperature: z.enum(['C', 'F']),
});
export type Units = z.infer<typeof unitsSchema>;

/** `auto` follows the phone's region. */
export const unitPreferenceSchema = z.union([z.literal('auto'), unitsSchema]);
export type UnitPreference = z.infer<typeof unitPreferenceSchema>;

export const METRIC_UNITS: Units = { distance: 'km', temperature: 'C' };
export const US_UNITS: Units = { distance: 'mi', temperature: 'F' };
export const UK_UNITS: Units = { distance: 'mi', temperature: 'C' };
