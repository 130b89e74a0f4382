import { expect, test } from 'vitest';

import { describeStopDeparture, formatStopDuration } from './stop-text';

test('a stop lasts from the displayed arrival to the displayed departure', () => {
  const arrivalAt = Date.parse('2027-06-15T08:26:50Z');
  const departureAt = Date.parse('2027-06-15T17:00:00Z');

  expect(formatStopDuration({ arrivalAt, departureAt })).toBe('8 h 34 min');
});

test('a departure time follows the clock format', () => {
  expect(describeStopDeparture({ kind: 'clock-time', minuteOfDay: 17.5 * 60 }, false)).toBe(
    'Until 5:30 PM',
  );
});
