import { minutesInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { getInstant, getLocalTime } from './local-time';

const FIRST_START_HOUR = 5;
const LAST_START_HOUR = 21;
const OFFERED_DAY_COUNT = 7;

export const START_HOURS = range(FIRST_START_HOUR, LAST_START_HOUR + 1);

export interface WeekDay {
  epochDay: number;
  /** One instant for each of `START_HOURS`. */
  starts: number[];
}

function getStartAt(epochDay: number, hour: number, timeZone: string): number {
  return getInstant({ epochDay, minuteOfDay: hour * minutesInHour }, timeZone);
}

/** Today and the six days after it in `timeZone`. Today includes its past starts. */
export function listWeekDays(now: number, timeZone: string): WeekDay[] {
  const today = getLocalTime(now, timeZone).epochDay;
  return range(today, today + OFFERED_DAY_COUNT).map((epochDay) => ({
    epochDay,
    starts: START_HOURS.map((hour) => getStartAt(epochDay, hour, timeZone)),
  }));
}

/** The next full hour that is one of `START_HOURS`. */
export function getDefaultStart(now: number, timeZone: string): number {
  const { epochDay, minuteOfDay } = getLocalTime(now, timeZone);
  const nextHour = Math.floor(minuteOfDay / minutesInHour) + 1;
  return nextHour > LAST_START_HOUR
    ? getStartAt(epochDay + 1, FIRST_START_HOUR, timeZone)
    : getStartAt(epochDay, Math.max(nextHour, FIRST_START_HOUR), timeZone);
}
