import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';

import {
  formatAge,
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatForeignTimeZone,
  formatFullDate,
  formatHour,
  formatMinuteOfDay,
  formatRideTime,
} from './format-time';

const clock = { timeZone: 'America/New_York', uses24HourClock: true };
/** Late on a Tuesday in New York, and already Wednesday in UTC. */
const now = Date.parse('2027-06-15T22:00-04:00');

test.each([
  [5, '00:05', '12:05 AM'],
  [8 * 60 + 30, '08:30', '8:30 AM'],
  [12 * 60, '12:00', '12:00 PM'],
  [24 * 60, '24:00', '12:00 AM'],
])('minute %i of the day reads %s or %s', (minute, expected24Hour, expected12Hour) => {
  expect(formatMinuteOfDay(minute, true)).toBe(expected24Hour);
  expect(formatMinuteOfDay(minute, false)).toBe(expected12Hour);
});

test('an hour on an axis is abbreviated', () => {
  expect([formatHour(5, true), formatHour(5, false), formatHour(21, false)]).toEqual([
    '05',
    '5a',
    '9p',
  ]);
});

test.each([
  [1, 'Today 23:00'],
  [2, 'Tomorrow 00:00'],
  [82.5, 'Saturday 08:30'],
  [7 * 24, 'Tue 22 Jun 22:00'],
  [-24, 'Mon 14 Jun 22:00'],
])("%f hours from now reads %s in the route's zone", (hours, expected) => {
  expect(formatDayAndTime(now + hours * millisecondsInHour, clock, now)).toBe(expected);
});

test('the short name of tomorrow is its weekday', () => {
  expect(formatDay(now + 24 * millisecondsInHour, clock.timeZone, now, 'short')).toBe('Wed');
});

test('a date is that of the given zone', () => {
  expect(formatFullDate(now, clock.timeZone)).toBe('15 Jun 2027');
});

test('a time on a ride names its weekday only after the day of the start', () => {
  expect(formatRideTime(now + millisecondsInHour, clock, now)).toBe('23:00');
  expect(formatRideTime(now + 7 * millisecondsInHour, clock, now)).toBe('Wed 05:00');
});

test.each([
  [2700, '45 min'],
  [3590, '1 h'],
  [3900, '1 h 05 min'],
  [135_000, '37 h 30 min'],
])('%i s reads %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [-2, 'just now'],
  [59, '59 min ago'],
  [200, '3 h ago'],
  [3000, '2 days ago'],
])('an age of %i minutes reads %s', (minutes, expected) => {
  expect(formatAge(now - minutes * millisecondsInMinute, now)).toBe(expected);
});

test("a zone is named only when the phone's clock shows another time", () => {
  expect(formatForeignTimeZone(clock.timeZone, 'Europe/Paris', now)).toBe('New York time');
  expect(formatForeignTimeZone(clock.timeZone, 'America/Toronto', now)).toBeNull();
});
