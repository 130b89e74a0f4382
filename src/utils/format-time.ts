import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isEqual } from 'es-toolkit';

import { getCalendarDate, getLocalTime } from '@/domain/schedule/local-time';

export interface ClockFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

type NameWidth = 'short' | 'long';

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');
const toTwelveHour = (hour: number) => hour % 12 || 12;
const isAfternoon = (hour: number) => hour % 24 >= 12;

function formatCalendarDay(time: number, timeZone: string, pattern: string): string {
  return format(getCalendarDate(getLocalTime(time, timeZone).epochDay), pattern);
}

/** "05", or "5a" on a 12-hour clock: for axes. */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return padToTwoDigits(hour);
  return `${toTwelveHour(hour)}${isAfternoon(hour) ? 'p' : 'a'}`;
}

/** "08:30", or "8:30 AM" on a 12-hour clock. */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / minutesInHour);
  const minute = padToTwoDigits(minuteOfDay % minutesInHour);
  if (uses24HourClock) return `${padToTwoDigits(hour)}:${minute}`;
  return `${toTwelveHour(hour)}:${minute} ${isAfternoon(hour) ? 'PM' : 'AM'}`;
}

export function formatTime(time: number, { timeZone, uses24HourClock }: ClockFormat): string {
  return formatMinuteOfDay(getLocalTime(time, timeZone).minuteOfDay, uses24HourClock);
}

/** "Saturday" or "Sat". */
export function formatWeekday(time: number, timeZone: string, width: NameWidth = 'long'): string {
  return formatCalendarDay(time, timeZone, width === 'long' ? 'EEEE' : 'EEE');
}

/** "15 Jun". */
export function formatDate(time: number, timeZone: string): string {
  return formatCalendarDay(time, timeZone, 'd MMM');
}

/** "15 Jun 2027". */
export function formatFullDate(time: number, timeZone: string): string {
  return formatCalendarDay(time, timeZone, 'd MMM yyyy');
}

/** "Today", "Tomorrow", a weekday of the coming week, or else "Tue 15 Jun". */
export function formatDay(time: number, timeZone: string, now: number, width: NameWidth = 'long') {
  const dayOffset = getLocalTime(time, timeZone).epochDay - getLocalTime(now, timeZone).epochDay;
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1 && width === 'long') return 'Tomorrow';
  return dayOffset > 0 && dayOffset < 7
    ? formatWeekday(time, timeZone, width)
    : formatCalendarDay(time, timeZone, 'EEE d MMM');
}

/** "Saturday 08:30". */
export function formatDayAndTime(time: number, clockFormat: ClockFormat, now: number): string {
  return `${formatDay(time, clockFormat.timeZone, now)} ${formatTime(time, clockFormat)}`;
}

/** "14:10", or "Sun 05:00" on a later day than the ride's start. */
export function formatRideTime(time: number, clockFormat: ClockFormat, startAt: number): string {
  const { timeZone } = clockFormat;
  return getLocalTime(time, timeZone).epochDay === getLocalTime(startAt, timeZone).epochDay
    ? formatTime(time, clockFormat)
    : `${formatWeekday(time, timeZone, 'short')} ${formatTime(time, clockFormat)}`;
}

/** "45 min", "2 h", "1 h 05 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padToTwoDigits(minutes)} min`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago". */
export function formatAge(time: number, now: number): string {
  const minutes = Math.floor((now - time) / millisecondsInMinute);
  if (minutes < 1) return 'just now';
  if (minutes < minutesInHour) return `${minutes} min ago`;
  if (minutes < 2 * minutesInDay) return `${Math.floor(minutes / minutesInHour)} h ago`;
  return `${Math.floor(minutes / minutesInDay)} days ago`;
}

/** "New York time". Null when the phone's clock shows the same time. */
export function formatForeignTimeZone(timeZone: string, phoneTimeZone: string, time: number) {
  if (isEqual(getLocalTime(time, timeZone), getLocalTime(time, phoneTimeZone))) return null;
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}
