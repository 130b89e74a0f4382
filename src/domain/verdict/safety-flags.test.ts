import { expect, test } from 'vitest';

import { evaluateScenario, prepareScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { summarizeStart } from './summarize-start';

test.each([
  ['gusts of 50 km/h', ['gust'], { gustMs: 50 / 3.6 }],
  ['gusts of 49.9 km/h', [], { gustMs: 49.9 / 3.6 }],
  ['an apparent 0 °C', ['freeze'], { apparentC: 0 }],
  ['an apparent 0.1 °C', [], { apparentC: 0.1 }],
  ['rain at 2 °C', ['freeze'], { tempC: 2, precipMm: 0.1 }],
  ['rain at 2.1 °C', [], { tempC: 2.1, precipMm: 0.1 }],
  ['a dry 2 °C', [], { tempC: 2 }],
  ['thunder', ['thunder'], { thunder: true }],
  ['everything', ['thunder', 'gust', 'freeze'], { apparentC: -1, gustMs: 20, thunder: true }],
])('the flags for %s are %j', (_, expected, weather) => {
  expect(summarizeStart(prepareScenario({ weather }), SUMMER_MORNING)?.flags).toEqual(expected);
});

test('a flag says where and when it applies', () => {
  // The location at km 10 serves km 7.5 to 12.5, which 7.5 m/s reaches after 1,000 and 1,667 s.
  const [flag] = evaluateScenario({
    weather: ({ lat }) => ({ thunder: lat > 52.07 && lat < 52.11 }),
  }).verdict.flags;
  expect(flag).toMatchObject({ fromM: 7500, toM: 12_500 });
  expect((flag.fromAt - SUMMER_MORNING) / 1000).toBeCloseTo(1000, 0);
  expect((flag.toAt - SUMMER_MORNING) / 1000).toBeCloseTo(1667, 0);
});

test('a summit freezes while its valley does not', () => {
  // 2 °C at 6.5 °C a kilometre runs out 308 m up, which is 3,077 m along a 10% climb.
  const { verdict } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 4000, getElevationM: (atM) => 100 + atM / 10 }),
    weather: { apparentC: 2, elevationM: 100 },
  });
  expect(verdict.flags).toMatchObject([{ kind: 'freeze', fromM: 3100, toM: 4000 }]);
});

test.each([
  [0.5, true],
  [0, false],
])('with %f mm/h in a frost, the risk of ice is %s', (precipMm, hasIceRisk) => {
  const { verdict } = evaluateScenario({ weather: { tempC: -1, apparentC: -3, precipMm } });
  expect(verdict.flags).toMatchObject([{ hasIceRisk }]);
});
