import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getDefaultStart, listWeekDays } from './week-starts';

const listHoursFrom = (first: string) =>
  range(17).map((hour) => Date.parse(first) + hour * millisecondsInHour);

test("a week is seven days of starts from 05:00 to 21:00, from today in the route's zone", () => {
  const days = listWeekDays(Date.parse('2027-06-15T20:00Z'), 'Pacific/Auckland');
  expect(days.map(({ starts }) => starts)).toEqual(
    range(16, 23).map((date) => listHoursFrom(`2027-06-${date}T05:00+12:00`)),
  );
});

test.each([
  ['forward', '2027-03-27T05:00+01:00', '2027-03-28T05:00+02:00'],
  ['back', '2027-10-30T05:00+02:00', '2027-10-31T05:00+01:00'],
])('the day on which the clocks go %s keeps its 17 starts', (_, dayBefore, dayOfChange) => {
  const [first, second] = listWeekDays(Date.parse(dayBefore), 'Europe/Amsterdam');
  expect([first.starts, second.starts]).toEqual([dayBefore, dayOfChange].map(listHoursFrom));
});

test.each([
  ['2027-06-15T09:20', '2027-06-15T10:00'],
  ['2027-06-15T09:00', '2027-06-15T10:00'],
  ['2027-06-15T02:10', '2027-06-15T05:00'],
  ['2027-06-15T20:59', '2027-06-15T21:00'],
  ['2027-06-15T21:01', '2027-06-16T05:00'],
])('at %s in a zone with a half-hour offset, the default start is %s', (now, expected) => {
  expect(getDefaultStart(Date.parse(`${now}+05:30`), 'Asia/Kolkata')).toBe(
    Date.parse(`${expected}+05:30`),
  );
});
