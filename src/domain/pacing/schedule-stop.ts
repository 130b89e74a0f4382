import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

import type { PassageStop } from './passage-plan';
import type { PreparedStop } from './prepared-route';
import { getInstant, getLocalTime } from '../schedule/local-time';

// A longer wait than a working day or a night's sleep means that the rider has arrived late.
const MAX_SAME_DAY_WAIT_MINUTES = 18 * minutesInHour;
const MAX_OVERNIGHT_WAIT_MINUTES = 14 * minutesInHour;

/** When the clock next shows `minuteOfDay`, or null if that time counts as already passed. */
function findClockTime(arrivalAt: number, minuteOfDay: number, timeZone: string): number | null {
  const arrival = getLocalTime(arrivalAt, timeZone);
  const isOvernight = minuteOfDay < arrival.minuteOfDay;
  const waitMinutes = (minuteOfDay - arrival.minuteOfDay + minutesInDay) % minutesInDay;
  const maxWaitMinutes = isOvernight ? MAX_OVERNIGHT_WAIT_MINUTES : MAX_SAME_DAY_WAIT_MINUTES;
  if (waitMinutes > maxWaitMinutes) return null;

  const epochDay = isOvernight ? arrival.epochDay + 1 : arrival.epochDay;
  const firstOccurrenceAt = getInstant({ epochDay, minuteOfDay }, timeZone);
  // In the hour that repeats when the clocks go back, the first occurrence can precede the arrival.
  return firstOccurrenceAt >= arrivalAt
    ? firstOccurrenceAt
    : arrivalAt + waitMinutes * millisecondsInMinute;
}

export function scheduleStop(stop: PreparedStop, arrivalAt: number, timeZone: string): PassageStop {
  const { atM, segmentIndex, plannedStopId, departure } = stop;
  const plannedDepartureAt =
    departure.kind === 'duration'
      ? arrivalAt + departure.durationS * millisecondsInSecond
      : findClockTime(arrivalAt, departure.minuteOfDay, timeZone);
  const departureAt = plannedDepartureAt ?? arrivalAt;
  return {
    atM,
    segmentIndex,
    plannedStopId,
    arrivalAt,
    departureAt,
    durationS: (departureAt - arrivalAt) / millisecondsInSecond,
    isDepartureMissed: plannedDepartureAt === null,
  };
}
