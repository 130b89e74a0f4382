import { round } from 'es-toolkit';
import { z } from 'zod';

import { RECORD_SOURCES } from '@/domain/library/library-record';
import type { Units } from '@/domain/units/units';

import type { RouteFilter } from './route-filter';
import { parseDecimal } from '../units/parse-decimal';
import { getDistanceScale } from '../units/unit-scales';

type RouteFilterFormValues = z.input<ReturnType<typeof createRouteFilterFormSchema>>;

/** Turns the form's text, in the rider's units, into a `RouteFilter`. */
export function createRouteFilterFormSchema(units: Units) {
  const distanceSchema = z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const { value, error } = parseDecimal(text);
    if (value !== null && value >= 0) return getDistanceScale(units).toMetric(value);
    context.addIssue(error ?? 'Enter 0 or more.');
    return null;
  });
  return z
    .object({ sources: z.array(z.enum(RECORD_SOURCES)), min: distanceSchema, max: distanceSchema })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      error: 'This is less than the shortest.',
    })
    .transform(({ sources, min, max }): RouteFilter => ({
      sources,
      minDistanceM: min,
      maxDistanceM: max,
    }));
}

export function getRouteFilterFormValues(
  { sources, minDistanceM, maxDistanceM }: RouteFilter,
  units: Units,
): RouteFilterFormValues {
  const formatLimit = (distanceM: number | null) =>
    distanceM === null ? '' : String(round(getDistanceScale(units).fromMetric(distanceM), 1));
  return { sources, min: formatLimit(minDistanceM), max: formatLimit(maxDistanceM) };
}
