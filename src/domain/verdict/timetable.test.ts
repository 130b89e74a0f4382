import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { buildTimetable } from './timetable';
import { appendReturnLeg } from '../route/route-direction';

const parseUtcTime = (clockTime: string) => Date.parse(`2027-06-15T${clockTime}Z`);
const matchEvent = (clockTime: string, tempC: number) => ({
  time: expect.closeTo(parseUtcTime(clockTime), -3),
  conditions: { tempC },
});

test('a commute lists its start, its arrival and departure at work, and its finish', () => {
  const departure = { kind: 'clock-time', minuteOfDay: 17 * 60 } as const;
  const evaluation = evaluateScenario({
    geometry: appendReturnLeg(generateGeometry({ distanceM: 18_000 })),
    startAt: parseUtcTime('06:00'),
    plannedStops: [{ id: 'work', location: { kind: 'turn' }, departure }],
    weather: (_, time) => ({ tempC: new Date(time).getUTCHours() }),
  });
  expect(buildTimetable(evaluation)).toMatchObject([
    { kind: 'start', atM: 0, arrival: null, departure: matchEvent('06:00', 6) },
    {
      kind: 'stop',
      atM: 18_000,
      arrival: matchEvent('06:40', 7),
      departure: matchEvent('15:00', 15),
      stop: { plannedStopId: 'work' },
    },
    { kind: 'finish', atM: 36_000, arrival: matchEvent('15:40', 16), departure: null },
  ]);
});
