import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { DEFAULT_RIDING_HOURS, isWithinRidingHours, type RidingHours } from './riding-hours';

const FRIDAY = '2027-06-18';
const SATURDAY = '2027-06-19';
const RIDING_HOURS: RidingHours = {
  weekdays: { fromMinute: 17 * 60, toMinute: 21 * 60 },
  weekends: { fromMinute: 7 * 60, toMinute: 13 * 60 },
};

function isRideAllowed(start: string, hours: number, ridingHours = RIDING_HOURS) {
  const startAt = Date.parse(`${start}-07:00`);
  const ride = { startAt, finishAt: startAt + hours * millisecondsInHour };
  return isWithinRidingHours(ride, ridingHours, 'America/Los_Angeles');
}

test.each([
  ['fills the weekday window', true, `${FRIDAY}T17:00`, 4],
  ['starts before the window', false, `${FRIDAY}T16:59`, 1],
  ['finishes after the window', false, `${FRIDAY}T20:00`, 1.1],
  ["finishes in the next day's window", false, `${FRIDAY}T20:00`, 12],
  ['is in the weekend window on a Saturday', true, `${SATURDAY}T08:00`, 4],
  ['is in the weekday window on a Saturday', false, `${SATURDAY}T17:00`, 1],
])('a ride that %s is within riding hours: %s', (_, expected, start, hours) => {
  expect(isRideAllowed(start, hours)).toBe(expected);
});

test('a day without a window allows any ride', () => {
  expect(isRideAllowed(`${SATURDAY}T03:00`, 40, { ...RIDING_HOURS, weekends: null })).toBe(true);
});

test('the default allows any ride', () => {
  expect(isRideAllowed(`${FRIDAY}T03:00`, 40, DEFAULT_RIDING_HOURS)).toBe(true);
});
