import { describe, expect, test } from 'vitest';

import { createRideConditions } from '@dev/fixtures/ride-conditions';

import { findBandChanges } from './band-changes';
import { runToCompletion } from '../incremental-task';

function getStartBand(stretch, coldSensitivity = 0) {
  const ride = createRideConditions({ lengthKm: 10, ...stretch });
  return runToCompletion(findBandChanges(ride, coldSensitivity)).startBand;
}

function listChanges(...stretches) {
  return runToCompletion(findBandChanges(createRideConditions(...stretches), 0)).changes.map(
    ({ conditions, toBand, terrain }) => ({
      atKm: conditions.segment.startDistanceM / 1000,
      toBand,
      terrain,
    }),
  );
}

describe('the start band', () => {
  test.each([
    [-8, 0],
    [0, 1],
    [7, 2],
    [14.9, 3],
    [15, 4],
    [20, 4],
    [20.1, 5],
  ])('at an apparent %d °C is %d', (apparentC, expectedBand) => {
    expect(getStartBand({ apparentC })).toBe(expectedBand);
  });

  test('is 4 °C colder for a rider who gets cold easily', () => {
    expect(getStartBand({ apparentC: 18.5 }, -2)).toBe(3);
  });

  test.each([
    ['a headwind over 20 km/h', { tailwindMs: -6 }],
    ['rain over 0.5 mm/h', { precipMmPerH: 0.6 }],
    ['a long descent', { grade: -0.05 }],
  ])('drops by one in %s', (_cause, overrides) => {
    expect(getStartBand({ apparentC: 17, ...overrides })).toBe(3);
  });

  test('drops by at most two for all three causes', () => {
    expect(getStartBand({ apparentC: 17, tailwindMs: -6, precipMmPerH: 2, grade: -0.05 })).toBe(2);
  });
});

describe('a band change', () => {
  test('is placed where the temperature passes the boundary', () => {
    expect(listChanges({ lengthKm: 10, apparentC: 13 }, { lengthKm: 10, apparentC: 17 })).toEqual([
      { atKm: 10, toBand: 4, terrain: null },
    ]);
  });

  test('does not count under 1 °C past the boundary', () => {
    expect(listChanges({ lengthKm: 10, apparentC: 13 }, { lengthKm: 10, apparentC: 15.9 })).toEqual(
      [],
    );
  });

  test('does not count for under 15 min', () => {
    const mild = { lengthKm: 10, apparentC: 13 };
    expect(listChanges(mild, { lengthKm: 6, apparentC: 18 }, mild)).toEqual([]);
  });

  test('counts for a whole descent shorter than 15 min', () => {
    const flat = { lengthKm: 10, apparentC: 17 };
    expect(listChanges(flat, { ...flat, lengthKm: 3, grade: -0.07 }, flat)).toEqual([
      { atKm: 10, toBand: 3, terrain: 'top' },
      { atKm: 13, toBand: 4, terrain: 'bottom' },
    ]);
  });

  test('to a warmer band waits for the bottom of a descent', () => {
    const changes = listChanges(
      { lengthKm: 10, apparentC: 12, grade: -0.05 },
      { lengthKm: 10, apparentC: 17, grade: -0.05 },
      { lengthKm: 10, apparentC: 17 },
    );
    expect(changes).toEqual([{ atKm: 20, toBand: 4, terrain: 'bottom' }]);
  });
});

describe('on a climb, a change to a colder band', () => {
  const valley = { lengthKm: 10, apparentC: 17 };
  const climb = { lengthKm: 10, grade: 0.06 };
  const plateau = { lengthKm: 10, apparentC: 12 };

  test('waits for the top', () => {
    expect(listChanges(valley, { ...climb, apparentC: 12 }, plateau)).toEqual([
      { atKm: 20, toBand: 3, terrain: 'top' },
    ]);
  });

  test('is immediate in rain', () => {
    expect(listChanges(valley, { ...climb, apparentC: 17, precipMmPerH: 1 })).toMatchObject([
      { atKm: 10 },
    ]);
  });

  test('is immediate when it is two bands colder', () => {
    expect(listChanges(valley, { ...climb, apparentC: 7 })).toMatchObject([
      { atKm: 10, toBand: 2 },
    ]);
  });
});
