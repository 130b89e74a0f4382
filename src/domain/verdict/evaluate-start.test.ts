import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { evaluateScenario, prepareScenario } from '@dev/fixtures/ride-scenario';
import { rideScenarioArbitrary } from '@dev/fixtures/ride-scenario-arbitrary';
import { generateGeometry } from '@dev/fixtures/tracks';

import { summarizeStart } from './summarize-start';
import { readDaylight } from '../forecast/read-daylight';

describe('wind cost', () => {
  // At 132.15 W, 5 m/s at rider height gives 4.835 m/s against it and 10.81 m/s with it.
  test.each([
    ['a headwind costs', 0, 27_000 / 4.835 - 3600],
    ['a tailwind saves', 180, 27_000 / 10.81 - 3600],
  ])('%s the difference from an hour in still air', (_, windDirDeg, expectedS) => {
    const { verdict } = evaluateScenario({ weather: { windMs: 5 / 0.7624, windDirDeg } });
    expect(verdict.windCostS).toBeCloseTo(expectedS, -1);
  });

  test('a replay has none', () => {
    const { verdict } = evaluateScenario({
      geometry: generateGeometry({ distanceM: 100 }),
      replayPace: { segmentDurationsS: [20], stops: [] },
    });
    expect(verdict.windCostS).toBeNull();
  });
});

test('lists each model once, in the order that the ride meets them', () => {
  const { verdict } = evaluateScenario({
    weather: ({ lat }) => ({ model: lat < 52.1 ? 'national' : 'global' }),
  });
  expect(verdict.models).toEqual(['national', 'global']);
});

describe('for any route, profile, forecast and start', () => {
  test('the score is an integer equal to 100 minus its deductions, and at least 0', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const { score, deductions } = evaluateScenario(scenario).verdict;
        expect(score).toSatisfy(Number.isInteger);
        expect(score).toBe(Math.max(0, 100 - sumBy(deductions, ({ points }) => points)));
      }),
    );
  });

  test('every number in the evaluation is finite', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const nonFiniteKeys: string[] = [];
        JSON.stringify(evaluateScenario(scenario), (key, value) => {
          if (typeof value === 'number' && !Number.isFinite(value)) nonFiniteKeys.push(key);
          return value;
        });
        expect(nonFiniteKeys).toEqual([]);
      }),
    );
  });

  test('every segment is ridden once, in order', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const segments = evaluateScenario(scenario).conditions.map(({ segment }) => segment);
        expect(segments).toEqual(prepareScenario(scenario).segments);
      }),
    );
  });

  test('arrival times never go back', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const { verdict, conditions } = evaluateScenario(scenario);
        const arrivals = conditions.map(({ arrivalAt }) => arrivalAt);
        const times = [scenario.startAt, ...arrivals, verdict.finishAt];
        expect(times).toEqual(times.toSorted((first, second) => first - second));
      }),
    );
  });

  test('a segment is dark exactly when the sun is down at its position and arrival time', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const { conditions } = evaluateScenario(scenario);
        expect(conditions.map(({ isDark }) => isDark)).toEqual(
          conditions.map(({ segment, arrivalAt }) => readDaylight(segment, arrivalAt).isDark),
        );
      }),
    );
  });

  test('the summary of a start agrees with its verdict', () => {
    fc.assert(
      fc.property(rideScenarioArbitrary, (scenario) => {
        const { verdict } = evaluateScenario(scenario);
        const summary = summarizeStart(prepareScenario(scenario), scenario.startAt);
        expect({ ...verdict, flags: verdict.flags.map(({ kind }) => kind) }).toMatchObject(
          summary!,
        );
      }),
    );
  });
});
