import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';

import { listCrosswindStretches } from './crosswind';

const { conditions } = evaluateScenario();

/** One value for each 100 m from the start. */
function findStretches(...crosswindsKmh: number[]) {
  return listCrosswindStretches(
    crosswindsKmh.map((speedKmh, index) => ({ ...conditions[index], crosswindMs: speedKmh / 3.6 })),
  );
}

test('500 m of crosswind at 20 km/h is a stretch', () => {
  expect(findStretches(19, 20, 20, 20, 20, 20, 19)).toMatchObject([{ fromM: 100, toM: 600 }]);
});

test('400 m of crosswind is not a stretch', () => {
  expect(findStretches(40, 40, 40, 40)).toEqual([]);
});

test('a stretch continues across a gap of 500 m', () => {
  expect(findStretches(25, 25, 25, 0, 0, 0, 0, 0, 25, 25)).toMatchObject([{ fromM: 0, toM: 1000 }]);
});

test('a stretch names the speed and side of its strongest crosswind', () => {
  expect(findStretches(25, 25, -36, 25, 25)).toMatchObject([{ maxCrosswindMs: 10, side: 'left' }]);
});

test('the worst stretch is the one with the strongest crosswind', () => {
  const windsByLatitude: Record<number, number> = { 52: 9, 52.14: 12, 52.24: 10 };
  const { verdict } = evaluateScenario({
    weather: ({ lat }) => ({ windMs: windsByLatitude[lat] ?? 0, windDirDeg: 90, gustMs: 13 }),
  });
  expect(verdict.crosswindStretches).toHaveLength(3);
  expect(verdict.worstCrosswind).toMatchObject({ fromM: 12_500, side: 'right', maxGustMs: 13 });
});
