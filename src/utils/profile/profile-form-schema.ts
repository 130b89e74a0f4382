import { identity, round } from 'es-toolkit';
import { z } from 'zod';

import { PROFILE_RANGES } from '@/domain/pacing/profile-ranges';
import { type RiderProfile, RIDING_POSITIONS } from '@/domain/pacing/rider-profile';
import type { Units } from '@/domain/units/units';

import { parseDecimal } from '../units/parse-decimal';
import { getSpeedKmhScale, getWeightScale, type UnitScale } from '../units/unit-scales';

const CARBS_SCALE: UnitScale = { symbol: 'g/h', fromMetric: identity, toMetric: identity };

/** Each text field of the form, with the profile property that it edits. */
const NUMBER_FIELDS = {
  riderWeight: { property: 'weightKg', getScale: getWeightScale },
  bikeWeight: { property: 'bikeKg', getScale: getWeightScale },
  flatSpeed: { property: 'flatSpeedKmh', getScale: getSpeedKmhScale },
  carbsTarget: { property: 'carbsGPerH', getScale: () => CARBS_SCALE },
} as const;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;
export type ProfileFormValues = z.input<ReturnType<typeof createProfileFormSchema>>;

export function getFieldScale(name: NumberFieldName, units: Units): UnitScale {
  return NUMBER_FIELDS[name].getScale(units);
}

function formatField(name: NumberFieldName, profile: RiderProfile, units: Units): string {
  const metricValue = profile[NUMBER_FIELDS[name].property];
  return String(round(getFieldScale(name, units).fromMetric(metricValue), 1));
}

function createFieldSchema(name: NumberFieldName, profile: RiderProfile, units: Units) {
  const { property } = NUMBER_FIELDS[name];
  const scale = getFieldScale(name, units);
  const min = Math.ceil(scale.fromMetric(PROFILE_RANGES[property].min));
  const max = Math.floor(scale.fromMetric(PROFILE_RANGES[property].max));
  const initialValue = Number(formatField(name, profile, units));

  return z.string().transform((text, context) => {
    const { value, error } = parseDecimal(text);
    // The field shows a rounded value: converting that back would alter an untouched property.
    if (value === initialValue) return profile[property];
    if (value !== null && value >= min && value <= max) return scale.toMetric(value);
    const rangeMessage = `Enter ${min} to ${max} ${scale.symbol}.`;
    context.addIssue(error !== null && /\d/.test(text) ? error : rangeMessage);
    return Number.NaN;
  });
}

/** Turns the form's text, in the rider's units, into an edited copy of `profile`. */
export function createProfileFormSchema(profile: RiderProfile, units: Units) {
  return z
    .object({
      riderWeight: createFieldSchema('riderWeight', profile, units),
      bikeWeight: createFieldSchema('bikeWeight', profile, units),
      flatSpeed: createFieldSchema('flatSpeed', profile, units),
      carbsTarget: createFieldSchema('carbsTarget', profile, units),
      position: z.enum(RIDING_POSITIONS),
      coldSensitivity: z.int().min(-2).max(2),
    })
    .transform(({ riderWeight, bikeWeight, flatSpeed, carbsTarget, ...choices }): RiderProfile => ({
      ...profile,
      ...choices,
      weightKg: riderWeight,
      bikeKg: bikeWeight,
      flatSpeedKmh: flatSpeed,
      carbsGPerH: carbsTarget,
    }));
}

export function getProfileFormValues(profile: RiderProfile, units: Units): ProfileFormValues {
  return {
    riderWeight: formatField('riderWeight', profile, units),
    bikeWeight: formatField('bikeWeight', profile, units),
    flatSpeed: formatField('flatSpeed', profile, units),
    carbsTarget: formatField('carbsTarget', profile, units),
    position: profile.position,
    coldSensitivity: profile.coldSensitivity,
  };
}
