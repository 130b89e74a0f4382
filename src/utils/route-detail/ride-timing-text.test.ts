import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { describeRideTiming, formatMovingTime } from './ride-timing-text';

test('the start plus the duration is the finish', () => {
  // From 10:00, 40 km at 27 km/h takes 1 h 28 min 53 s.
  const { verdict } = evaluateScenario({ geometry: generateGeometry({ distanceM: 40_000 }) });

  expect(describeRideTiming(verdict, true)).toEqual(['1 h 28 min', 'finish\u00A011:28']);
});

test('a stop delays the finish but is not counted in the duration', () => {
  const { verdict } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 40_000 }),
    plannedStops: [
      { id: '0', location: { kind: 'turn' }, departure: { kind: 'duration', durationS: 8 * 3600 } },
    ],
  });

  expect(describeRideTiming(verdict, true)).toEqual(['1 h 28 min plus stops', 'finish\u00A019:28']);
});

test('two legs of 10 min 40 s add up to 21 min', () => {
  expect([formatMovingTime(640), formatMovingTime(640, 640)]).toEqual(['10 min', '11 min']);
});

test('a moving time below a minute is not shown as zero', () => {
  expect(formatMovingTime(42)).toBe('Under 1 min');
});
