import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { round } from 'es-toolkit';

import type { PlannedStop } from '@/domain/pacing/planned-stop';
import type { Units } from '@/domain/units/units';

import { formatNumber } from '../units/format-number';
import { parseDecimal } from '../units/parse-decimal';
import { getDistanceScale } from '../units/unit-scales';

/** The stop form. It keeps the values of both kinds, so that switching kind loses nothing. */
export interface StopDraft {
  locationKind: PlannedStop['location']['kind'];
  /** In the rider's units, along the direction ridden. */
  distanceText: string;
  departureKind: PlannedStop['departure']['kind'];
  durationS: number;
  minuteOfDay: number;
}

export interface StopContext {
  routeDistanceM: number;
  isReversed: boolean;
  units: Units;
}

export const DEFAULT_STOP_DRAFT: StopDraft = {
  locationKind: 'turn',
  distanceText: '',
  departureKind: 'duration',
  durationS: 30 * secondsInMinute,
  minuteOfDay: 17 * minutesInHour,
};

/** Converts a distance from the saved direction to the one ridden, or back. */
export function convertDirection(
  distanceM: number,
  { routeDistanceM, isReversed }: StopContext,
): number {
  return isReversed ? routeDistanceM - distanceM : distanceM;
}

function formatDistanceInput(savedDistanceM: number, context: StopContext): string {
  const distance = getDistanceScale(context.units).fromMetric(
    convertDirection(savedDistanceM, context),
  );
  // Two decimals are finer than a segment. No digit grouping, which `parseDecimal` refuses.
  return String(round(distance, 2));
}

export function createStopDraft(
  { location, departure }: PlannedStop,
  context: StopContext,
): StopDraft {
  const { kind: departureKind, ...departureValue } = departure;
  return {
    ...DEFAULT_STOP_DRAFT,
    ...departureValue,
    departureKind,
    locationKind: location.kind,
    distanceText:
      location.kind === 'distance' ? formatDistanceInput(location.distanceM, context) : '',
  };
}

type ParsedStop = { value: Omit<PlannedStop, 'id'>; error: null } | { value: null; error: string };

/** The only possible `error` concerns `distanceText`. */
export function parseStopDraft(draft: StopDraft, context: StopContext): ParsedStop {
  const departure: PlannedStop['departure'] =
    draft.departureKind === 'duration'
      ? { kind: 'duration', durationS: draft.durationS }
      : { kind: 'clock-time', minuteOfDay: draft.minuteOfDay };
  if (draft.locationKind === 'turn') {
    return { value: { location: { kind: 'turn' }, departure }, error: null };
  }

  const distance = parseDecimal(draft.distanceText);
  if (distance.value === null) return distance;
  const scale = getDistanceScale(context.units);
  const riddenDistanceM = Math.round(scale.toMetric(distance.value));
  if (riddenDistanceM <= 0 || riddenDistanceM >= context.routeDistanceM) {
    const routeDistance = formatNumber(scale.fromMetric(context.routeDistanceM), 1);
    return {
      value: null,
      error: `Enter a distance between 0 and ${routeDistance} ${scale.symbol}.`,
    };
  }
  const distanceM = convertDirection(riddenDistanceM, context);
  return { value: { location: { kind: 'distance', distanceM }, departure }, error: null };
}
