import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { PassageStop } from '@/domain/pacing/passage-plan';
import type { PlannedStop } from '@/domain/pacing/planned-stop';

import { formatDuration, formatMinuteOfDay } from '../format-time';

export function describeStopDeparture(
  departure: PlannedStop['departure'],
  uses24HourClock: boolean,
): string {
  return departure.kind === 'duration'
    ? formatDuration(departure.durationS)
    : `Until ${formatMinuteOfDay(departure.minuteOfDay, uses24HourClock)}`;
}

/** The difference of the two clock times as displayed, which omit their seconds. */
export function formatStopDuration({
  arrivalAt,
  departureAt,
}: Pick<PassageStop, 'arrivalAt' | 'departureAt'>): string {
  return formatDuration(differenceInSeconds(startOfMinute(departureAt), startOfMinute(arrivalAt)));
}
