import { expect, test } from 'vitest';

import { scheduleStop } from './schedule-stop';

function scheduleUntil(arrival: string, clockTime: string) {
  const [hour, minute] = clockTime.split(':').map(Number);
  const departure = { kind: 'clock-time', minuteOfDay: hour * 60 + minute } as const;
  const stop = { atM: 1000, segmentIndex: 10, plannedStopId: 'stop', departure };
  return scheduleStop(stop, Date.parse(arrival), 'Europe/Amsterdam');
}

test.each([
  ['through a working day', '2027-06-15T08:30+02:00', '17:30', 9],
  ['overnight', '2027-06-15T23:00+02:00', '05:00', 6],
  ['from after midnight to that morning', '2027-06-16T01:30+02:00', '05:00', 3.5],
  ['an hour less when the clocks go forward', '2027-03-27T23:00+01:00', '05:00', 5],
  ['an hour more when the clocks go back', '2027-10-30T23:00+02:00', '05:00', 7],
  ['until 03:30 when 02:30 is skipped', '2027-03-28T01:00+01:00', '02:30', 1.5],
  ['inside the repeated hour', '2027-10-31T02:15+01:00', '02:45', 0.5],
  ['not at all within the minute of departure', '2027-06-15T17:30:40+02:00', '17:30', 0],
])('a stop until a clock time waits %s', (_, arrival, clockTime, expectedHours) => {
  expect(scheduleUntil(arrival, clockTime)).toMatchObject({
    durationS: expectedHours * 3600,
    isDepartureMissed: false,
  });
});

test.each([
  ['on the same day', '2027-06-15T18:10+02:00', '17:30'],
  ['just before midnight', '2027-06-16T00:10+02:00', '23:30'],
])('the rider goes straight on when the clock time passed %s', (_, arrival, clockTime) => {
  expect(scheduleUntil(arrival, clockTime)).toMatchObject({
    departureAt: Date.parse(arrival),
    isDepartureMissed: true,
  });
});
