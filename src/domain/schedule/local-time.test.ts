import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getInstant, getLocalTime } from './local-time';

function parseLocalTime(text: string) {
  const minutes = Date.parse(`${text.replace(' ', 'T')}Z`) / millisecondsInMinute;
  return { epochDay: Math.floor(minutes / 1440), minuteOfDay: Math.floor(minutes % 1440) };
}

test('reads the same calendar and clock as Intl', () => {
  const timeZones = fc.constantFrom('America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland');
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(timeZones, times, (timeZone, time) => {
      const expected = parseLocalTime(new Date(time).toLocaleString('sv-SE', { timeZone }));
      expect(getLocalTime(time, timeZone)).toEqual(expected);
    }),
  );
});

test.each([
  ['2027-03-28T00:59Z', '2027-03-28 01:59'],
  ['2027-03-28T01:00Z', '2027-03-28 03:00'],
  ['2027-10-31T00:59Z', '2027-10-31 02:59'],
  ['2027-10-31T01:00Z', '2027-10-31 02:00'],
])('at %s, around a clock change, Amsterdam shows %s', (instant, expected) => {
  expect(getLocalTime(Date.parse(instant), 'Europe/Amsterdam')).toEqual(parseLocalTime(expected));
});

test.each([
  ['a skipped clock time moves forward', '2027-03-28 02:30', '2027-03-28T03:30+02:00'],
  ['a repeated clock time is its first occurrence', '2027-10-31 02:30', '2027-10-31T02:30+02:00'],
])('%s', (_, localTime, expected) => {
  expect(getInstant(parseLocalTime(localTime), 'Europe/Amsterdam')).toBe(Date.parse(expected));
});

test('a zone that the runtime does not know reads as the runtime’s own zone', () => {
  const time = new Date(2027, 5, 15, 8, 30).getTime();
  expect(getLocalTime(time, 'Europe/Unknown').minuteOfDay).toBe(8 * 60 + 30);
});
