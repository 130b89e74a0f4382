import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { evaluateScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { generateGeometry, generateNorthAndBack } from '@dev/fixtures/tracks';

import type { PlannedStop } from './planned-stop';

function createStop(distanceM: number, durationS = 600): PlannedStop {
  return {
    id: `stop-${distanceM}`,
    location: { kind: 'distance', distanceM },
    departure: { kind: 'duration', durationS },
  };
}

test('a stop adds to the elapsed time but not to the moving time', () => {
  expect(evaluateScenario({ plannedStops: [createStop(9000, 1800)] }).verdict).toMatchObject({
    movingTimeS: expect.closeTo(3600, 0),
    elapsedTimeS: expect.closeTo(5400, 0),
  });
});

test('a stop shifts the weather after it', () => {
  const { conditions } = evaluateScenario({
    plannedStops: [createStop(1000, 3 * 3600)],
    weather: (_, time) => ({ tempC: (time - SUMMER_MORNING) / millisecondsInHour }),
  });
  expect([conditions[9].tempC, conditions[10].tempC]).toEqual([0, 3]);
});

test('a stop at the turn is at the far end of an out-and-back', () => {
  const { stops } = evaluateScenario({
    geometry: generateNorthAndBack(9000),
    plannedStops: [{ ...createStop(0), location: { kind: 'turn' } }],
  });
  expect(stops).toMatchObject([{ atM: 9000, segmentIndex: 90 }]);
});

test('stops keep their positions on the road when the route is reversed', () => {
  const plannedStops = [createStop(2000), createStop(20_000)];
  expect(evaluateScenario({ plannedStops, isReversed: true }).stops).toMatchObject([
    { plannedStopId: 'stop-20000', atM: 7000 },
    { plannedStopId: 'stop-2000', atM: 25_000 },
  ]);
});

test('planned and recorded stops are taken in travel order', () => {
  const { stops } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 300 }),
    replayPace: { segmentDurationsS: [10, 10, 10], stops: [{ atM: 200, durationS: 90 }] },
    plannedStops: [createStop(100)],
  });
  expect(stops.map(({ plannedStopId }) => plannedStopId)).toEqual(['stop-100', null]);
});

test('two stops at one distance follow each other', () => {
  const { stops } = evaluateScenario({ plannedStops: [createStop(5000), createStop(5010)] });
  expect(stops[1].arrivalAt).toBe(stops[0].departureAt);
});

test('stops at or beyond the ends are taken just inside the route', () => {
  const { stops } = evaluateScenario({ plannedStops: [createStop(0), createStop(99_000)] });
  expect(stops.map(({ segmentIndex }) => segmentIndex)).toEqual([1, 269]);
});

test('a route of one segment takes no stop', () => {
  const geometry = generateGeometry({ distanceM: 50 });
  expect(evaluateScenario({ geometry, plannedStops: [createStop(20)] }).stops).toEqual([]);
});
