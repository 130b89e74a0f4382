import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { evaluateScenario, type RideScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { generateGeometry, generateNorthAndBack } from '@dev/fixtures/tracks';

const MIDNIGHT = Date.parse('2027-06-15T00:00+02:00');
const toForecastWindMs = (riderHeightKmh: number) => riderHeightKmh / 3.6 / 0.7624;

function getPoints(scenario: RideScenario) {
  const { deductions } = evaluateScenario(scenario).verdict;
  return Object.fromEntries(deductions.map(({ factor, points }) => [factor, points]));
}

test.each([
  ['a neutral day removes nothing', {}, {}],
  ['a 12 km/h headwind removes 12 × 1.5', { windMs: toForecastWindMs(12) }, { wind: 18 }],
  ['a tailwind removes nothing', { windMs: 10, windDirDeg: 180 }, {}],
  ['wind removes at most 30', { windMs: 12 }, { wind: 30 }],
  ['gusts of 40 km/h remove nothing', { gustMs: 40 / 3.6 }, {}],
  ['gusts of 47 km/h remove 7', { gustMs: 47 / 3.6 }, { gust: 7 }],
  ['gusts remove at most 15', { gustMs: 25 }, { gust: 15 }],
  ['2 mm at 60% removes 2 × 5 + 6', { precipMm: 2, precipProb: 60 }, { rain: 16 }],
  ['2 mm without a probability removes 2 × 5', { precipMm: 2, precipProb: null }, { rain: 10 }],
  ['rain removes at most 25', { precipMm: 8 }, { rain: 25 }],
  ['10 °C removes nothing', { apparentC: 10 }, {}],
  ['22 °C removes nothing', { apparentC: 22 }, {}],
  ['4 °C removes 6 × 1.5', { apparentC: 4 }, { temp: 9 }],
  ['25 °C removes 3 × 1.5, rounded up', { apparentC: 25 }, { temp: 5 }],
  ['temperature removes at most 20', { apparentC: 42 }, { temp: 20 }],
  ['a spread of 8 km/h at 10 m removes 4', { ensembleWindP90: 8 / 3.6 }, { certainty: 4 }],
  ['spread removes at most 10', { ensembleWindP90: 10 }, { certainty: 10 }],
  ['a missing ensemble removes nothing', { ensembleWindP10: null, ensembleWindP90: 10 }, {}],
])('on an hour due north, %s', (_, weather, expected) => {
  expect(getPoints({ weather })).toEqual(expected);
});

test('a tailwind home does not cancel the headwind out, and both weigh by distance', () => {
  const geometry = generateNorthAndBack(10_000);
  expect(getPoints({ geometry, weather: { windMs: toForecastWindMs(20) } })).toEqual({ wind: 15 });
});

test.each([
  [9000, 5],
  [81_000, 15],
])('%i m in 1 mm/h of rain removes %i, counting at least an hour', (distanceM, rain) => {
  const geometry = generateGeometry({ distanceM });
  expect(getPoints({ geometry, weather: { precipMm: 1 } })).toEqual({ rain });
});

test('cold and heat weigh by time and do not cancel', () => {
  // One hour 8 °C too cold and three hours 4 °C too hot: (8 + 3 × 4) / 4 × 1.5 = 7.5.
  const points = getPoints({
    geometry: generateGeometry({ distanceM: 200 }),
    replayPace: { segmentDurationsS: [3600, 3 * 3600], stops: [] },
    weather: (_, time) => ({ apparentC: time === SUMMER_MORNING ? 2 : 26 }),
  });
  expect(points).toEqual({ temp: 8 });
});

test('weather during a stop removes nothing', () => {
  const departure = { kind: 'duration', durationS: 4 * 3600 } as const;
  const points = getPoints({
    plannedStops: [{ id: 'lunch', location: { kind: 'turn' }, departure }],
    weather: (_, time) =>
      time === SUMMER_MORNING + 2 * millisecondsInHour ? { precipMm: 9, gustMs: 25 } : {},
  });
  expect(points).toEqual({});
});

describe('darkness', () => {
  test('removes a point for each 5 minutes after sunset', () => {
    // The sun sets in Kyiv at 18:13 UTC, 40 minutes before the finish.
    const start = { lat: 50.454_66, lon: 30.5238 };
    const geometry = generateGeometry({ distanceM: 27_000, start, bearingDeg: 90 });
    expect(getPoints({ geometry, startAt: Date.parse('2026-06-21T17:53Z') })).toEqual({ dark: 8 });
  });

  test('removes at most 15', () => {
    expect(getPoints({ geometry: generateGeometry(), startAt: MIDNIGHT })).toEqual({ dark: 15 });
  });

  test('removes nothing while the rider sleeps through it', () => {
    const departure = { kind: 'clock-time', minuteOfDay: 6 * 60 } as const;
    const points = getPoints({
      startAt: MIDNIGHT - 4 * millisecondsInHour,
      plannedStops: [{ id: 'sleep', location: { kind: 'turn' }, departure }],
    });
    expect(points).toEqual({});
  });
});

describe('score', () => {
  test('is 100 minus the deductions, which are listed largest first', () => {
    expect(evaluateScenario({ weather: { precipMm: 1, apparentC: 4 } }).verdict).toMatchObject({
      score: 86,
      deductions: [{ factor: 'temp' }, { factor: 'rain' }],
    });
  });

  test('is at least 0', () => {
    const weather = { windMs: 12, gustMs: 25, precipMm: 9, apparentC: -9, ensembleWindP90: 20 };
    expect(evaluateScenario({ weather, startAt: MIDNIGHT }).verdict.score).toBe(0);
  });
});

test.each<[RideScenario, string[]]>([
  [{ weather: { windMs: 12 } }, ['wind']],
  [{ weather: { precipMm: 8 } }, ['rain']],
  [{ weather: { apparentC: 42 } }, ['heat']],
  [{ weather: { apparentC: -5 } }, ['cold']],
  [{ startAt: MIDNIGHT, weather: { windMs: 6 } }, ['dark']],
  [{ weather: { gustMs: 25, ensembleWindP90: 10, precipMm: 4 } }, []],
])('the capped conditions of %j are %j', (scenario, expected) => {
  expect(evaluateScenario(scenario).verdict.cappedConditions).toEqual(expected);
});
