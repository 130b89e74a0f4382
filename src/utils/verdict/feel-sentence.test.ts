import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { appendReturnLeg } from '@/domain/route/route-direction';
import { METRIC_UNITS, US_UNITS } from '@/domain/units/units';
import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { evaluateScenario, type RideScenario } from '@dev/fixtures/ride-scenario';
import { rideScenarioArbitrary } from '@dev/fixtures/ride-scenario-arbitrary';
import { generateGeometry, generateNorthAndBack } from '@dev/fixtures/tracks';

import { describeFeel } from './feel-sentence';

type Example = [expected: string, weather: RideScenario['weather']];

const northAndBack = generateNorthAndBack(13_500);
const createWind = (riderHeightKmh: number, windDirDeg: number) => ({
  windMs: riderHeightKmh / 3.6 / 0.7624,
  windDirDeg,
});
const getSentence = (scenario: RideScenario) =>
  describeFeel(evaluateScenario(scenario).verdict, METRIC_UNITS);

describe('north and back', () => {
  test.each<Example>([
    ['Calm, mild and dry from start to finish.', {}],
    [
      'Hard work into a 19 km/h headwind on the way out, then a fast, dry run home.',
      createWind(19, 0),
    ],
    [
      'A light push into a 6 km/h headwind on the way out, then an easier, dry run home.',
      createWind(6, 0),
    ],
    [
      'Pushed along by an 18 km/h tailwind on the way out, then a hard, dry ride home into an 18 km/h headwind.',
      createWind(18, 180),
    ],
    ['A 25 km/h crosswind throughout, in mild, dry weather.', createWind(25, 90)],
    [
      'A 12 km/h headwind going out and a 12 km/h tailwind coming home; expect light rain all the way.',
      { ...createWind(12, 0), precipMm: 0.3 },
    ],
    ['Hardly any wind; expect a 60% chance of a shower.', { precipProb: 60 }],
    [
      'A 20 km/h crosswind; expect a chill that feels like 3°C and gusts up to 45 km/h.',
      { ...createWind(20, 90), apparentC: 3, gustMs: 12.5 },
    ],
  ])('%s', (expected, weather) => {
    expect(getSentence({ geometry: northAndBack, weather })).toBe(expected);
  });
});

describe('one way north', () => {
  const geometry = generateGeometry({ distanceM: 25_000 });

  test.each<Example>([
    ['Helped by a 12 km/h tailwind throughout, in mild, dry weather.', createWind(12, 180)],
    [
      'Hard work into a 20 km/h headwind in the first half, then a calm, dry ride to the finish.',
      ({ lat }) => createWind(lat < 52.1 ? 20 : 0, 0),
    ],
    [
      'A light push into a 5 km/h headwind in the first half, then a hard, dry ride to the finish into a 20 km/h headwind.',
      ({ lat }) => createWind(lat < 52.1 ? 5 : 20, 0),
    ],
    [
      'Hardly any wind in the first half, then a dry ride to the finish in a 20 km/h crosswind.',
      ({ lat }) => createWind(lat < 52.1 ? 0 : 20, 90),
    ],
  ])('%s', (expected, weather) => {
    expect(getSentence({ geometry, weather })).toBe(expected);
  });
});

describe('6 km north, 4 km east and back', () => {
  const geometry = appendReturnLeg(createPolygonGeometry([0, 0], [0, 6000], [4000, 6000]));

  test.each<Example>([
    [
      'Helped by a 12 km/h tailwind for most of the way out, then a dry ride home, mostly into a 12 km/h headwind.',
      createWind(12, 180),
    ],
    [
      'Steady work into a 12 km/h headwind for part of the way out, then an easier, dry run home.',
      createWind(12, 90),
    ],
  ])('%s', (expected, weather) => {
    expect(getSentence({ geometry, weather })).toBe(expected);
  });
});

describe('a flag leads, then a capped condition', () => {
  test.each<Example>([
    ['Gusts up to 54 km/h all the way.', { gustMs: 15 }],
    ['A soaking 8 mm of rain, with hardly any wind.', { precipMm: 8 }],
    ['Freezing cold all the way, with hardly any wind.', { apparentC: -8 }],
    [
      'Thunderstorms all the way and heat that feels like 42°C, with a 10 km/h headwind going out and a 10 km/h tailwind coming home.',
      { ...createWind(10, 0), thunder: true, apparentC: 42 },
    ],
    [
      'Gusts up to 90 km/h all the way, a risk of ice and very hard going.',
      { ...createWind(45, 0), gustMs: 25, tempC: 1, precipMm: 0.2 },
    ],
  ])('%s', (expected, weather) => {
    expect(getSentence({ geometry: northAndBack, weather })).toBe(expected);
  });
});

test('a night ride says how long it is dark', () => {
  // 17 km at 27 km/h takes 37 min 47 s, and the duration beside the sentence is truncated too.
  const geometry = generateGeometry({ distanceM: 17_000 });
  expect(getSentence({ geometry, startAt: Date.parse('2027-06-15T00:00Z') })).toContain(
    '37 min in the dark',
  );
});

test("any verdict gives one well-formed sentence in the rider's units", () => {
  fc.assert(
    fc.property(rideScenarioArbitrary, (scenario) => {
      const sentence = describeFeel(evaluateScenario(scenario).verdict, US_UNITS);
      expect(sentence).toMatch(/^[\dA-Z].+\.$/);
      expect(sentence).not.toMatch(/km|°C|mm|NaN|undefined|null|false| [ ,.]|\. /);
    }),
  );
});
