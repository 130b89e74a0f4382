import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** What the calendar and the clock show in some time zone. */
interface LocalTime {
  /** Calendar days since 1 January 1970. */
  epochDay: number;
  minuteOfDay: number;
}

const midnightOffsetCache = new Map<string, number>();

/** An older phone rejects newer zone names, such as Europe/Kyiv. Its own zone then applies. */
function lookUpOffsetMinutes(time: number, timeZone: string): number {
  const date = new Date(time);
  const offsetMinutes = tzOffset(timeZone, date);
  return Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes;
}

function getOffsetAtUtcMidnight(utcDay: number, timeZone: string): number {
  const key = `${timeZone} ${utcDay}`;
  const offsetMinutes =
    midnightOffsetCache.get(key) ?? lookUpOffsetMinutes(utcDay * millisecondsInDay, timeZone);
  midnightOffsetCache.set(key, offsetMinutes);
  return offsetMinutes;
}

/** Intl is slow on Hermes, so it is asked once a day, except on a day when the offset changes. */
function getOffsetMilliseconds(time: number, timeZone: string): number {
  const utcDay = Math.floor(time / millisecondsInDay);
  const offsetMinutes = getOffsetAtUtcMidnight(utcDay, timeZone);
  const isConstant = offsetMinutes === getOffsetAtUtcMidnight(utcDay + 1, timeZone);
  return (isConstant ? offsetMinutes : lookUpOffsetMinutes(time, timeZone)) * millisecondsInMinute;
}

export function getLocalTime(time: number, timeZone: string): LocalTime {
  const wallTime = time + getOffsetMilliseconds(time, timeZone);
  const epochDay = Math.floor(wallTime / millisecondsInDay);
  const minuteOfDay = Math.floor((wallTime - epochDay * millisecondsInDay) / millisecondsInMinute);
  return { epochDay, minuteOfDay };
}

/** As in `Date`, a repeated clock time is its first occurrence and a skipped one moves forward. */
export function getInstant({ epochDay, minuteOfDay }: LocalTime, timeZone: string): number {
  const wallTime = epochDay * millisecondsInDay + minuteOfDay * millisecondsInMinute;
  const earlierOffset = getOffsetMilliseconds(wallTime - millisecondsInDay, timeZone);
  const laterOffset = getOffsetMilliseconds(wallTime + millisecondsInDay, timeZone);
  const matchingOffset = [earlierOffset, laterOffset].find(
    (offset) => getOffsetMilliseconds(wallTime - offset, timeZone) === offset,
  );
  return wallTime - (matchingOffset ?? earlierOffset);
}

/** Noon of `epochDay` in the runtime's own time zone, which is the zone that date-fns reads. */
export function getCalendarDate(epochDay: number): Date {
  return new Date(1970, 0, 1 + epochDay, 12);
}
