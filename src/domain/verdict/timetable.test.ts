import { expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { buildTimetable } from './timetable';

const parseUtcTime = (clockTime: string) => Date.parse(`2027-06-15T${clockTime}Z`);
const matchEvent = (clockTime: string, tempC: number) => ({
  time: expect.closeTo(parseUtcTime(clockTime), -3),
  conditions: { tempC },
});

test('a commute lists its start, its arrival and departure at work, and its finish', () => {
  const departure = { kind: 'clock-time', minuteOfDay: 17 * 60 } as const;
  const evaluation = evaluateScenario({
    geometry: generateNorthAndBack(18_000),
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

test('a U-turn in the last 100 m does not decide the wind at the finish', () => {
  const geometry = createPolygonGeometry([0, 0], [0, 5000], [0, 4900]);
  const evaluation = evaluateScenario({ geometry, weather: { windMs: 5, windDirDeg: 0 } });
  expect(buildTimetable(evaluation).at(-1)?.arrival?.wind.kind).toBe('headwind');
});
