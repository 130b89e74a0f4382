import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readDaylight } from './read-daylight';

const CITIES = {
  Kyiv: { lat: 50.454_66, lon: 30.5238 },
  Melbourne: { lat: -37.814, lon: 144.963_32 },
  Tromsø: { lat: 69.6489, lon: 18.955_08 },
};

// Times in UTC from the US Naval Observatory, as kept in the fixtures of mourner/suncalc.
test.each([
  ['Kyiv', '2026-06-21', '01:46', '18:13'],
  ['Kyiv', '2026-12-21', '05:56', '13:56'],
  ['Melbourne', '2026-06-21', '21:36', '07:08'],
  ['Tromsø', '2026-03-20', '04:44', '17:02'],
] as const)('it is light in %s on %s from %s to %s, to the minute', (city, date, rise, set) => {
  const isDarkAt = (clockTime: string, offset: number) =>
    readDaylight(CITIES[city], Date.parse(`${date}T${clockTime}Z`) + offset).isDark;
  expect([isDarkAt(rise, -millisecondsInMinute), isDarkAt(rise, millisecondsInMinute)]).toEqual([
    true,
    false,
  ]);
  expect([isDarkAt(set, -millisecondsInMinute), isDarkAt(set, millisecondsInMinute)]).toEqual([
    false,
    true,
  ]);
});

test.each([
  ['polar day is all light', '2026-06-21', false],
  ['polar night is all dark', '2026-12-21', true],
])('%s', (_, date, isDark) => {
  const darkness = range(0, 24 * 60, 10).map(
    (minute) =>
      readDaylight(CITIES.Tromsø, Date.parse(date) + minute * millisecondsInMinute).isDark,
  );
  expect(new Set(darkness)).toEqual(new Set([isDark]));
});

test('darkness does not change while a reading is valid', () => {
  const positions = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(positions, times, (position, time) => {
      const { isDark, validUntil } = readDaylight(position, time);
      expect(readDaylight(position, validUntil).isDark).toBe(isDark);
    }),
  );
});
