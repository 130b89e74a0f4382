import { intersection } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createRideConditions } from '@dev/fixtures/ride-conditions';

import { buildClothingPlan } from './clothing-plan';
import { BODY_PARTS, GARMENTS_BY_BODY_PART } from './garments';
import { runToCompletion } from '../incremental-task';

const BAND_TEMPERATURES_C = [-3, 2.5, 7.5, 12.5, 17.5, 25];

function planStretches(...stretches) {
  const ride = createRideConditions(...stretches.map((stretch) => ({ lengthKm: 10, ...stretch })));
  return runToCompletion(buildClothingPlan(ride, 0));
}

test.each(BAND_TEMPERATURES_C)('every body part has a garment at %d °C', (apparentC) => {
  const { wornAtStart } = planStretches({ apparentC });
  const coveredParts = BODY_PARTS.filter(
    (part) => intersection(GARMENTS_BY_BODY_PART[part], wornAtStart).length > 0,
  );
  expect(coveredParts).toEqual(['head', 'torso', 'hands', 'legs', 'feet']);
});

test('a steady dry day needs nothing carried', () => {
  expect(planStretches({})).toMatchObject({ carried: [], layerChanges: [], needsLights: false });
});

test('a warming ride names the layer to remove', () => {
  expect(planStretches({ apparentC: 17 }, { apparentC: 23 }).layerChanges).toMatchObject([
    { action: 'remove', atM: 10_000, garments: ['arm-warmers'] },
  ]);
});

test('a cooling ride carries what it adds later', () => {
  expect(planStretches({ apparentC: 17 }, { apparentC: 12 }).carried).toEqual([
    'arm-warmers',
    'gilet',
    'knee-warmers',
  ]);
});

test('a change between any two bands names a garment', () => {
  const changes = BAND_TEMPERATURES_C.flatMap((fromC) =>
    BAND_TEMPERATURES_C.flatMap(
      (toC) => planStretches({ apparentC: fromC }, { apparentC: toC }).layerChanges,
    ),
  );
  expect(changes.filter(({ garments }) => garments.length > 0)).toHaveLength(6 * 5);
});

test('rain at the start puts the waterproof on', () => {
  expect(planStretches({ precipMmPerH: 1 }).wornAtStart).toContain('waterproof');
});

test('later rain puts the waterproof in the pocket and says where it starts', () => {
  expect(planStretches({ apparentC: 28 }, { apparentC: 28, precipMmPerH: 1 })).toMatchObject({
    carried: ['waterproof'],
    rainFromM: 10_000,
  });
});

test('an even chance of showers puts the waterproof in the pocket', () => {
  expect(planStretches({ precipProb: 50 })).toMatchObject({
    carried: ['waterproof'],
    rainFromM: null,
  });
});

test('a waterproof replaces the wind jacket', () => {
  const { carried } = planStretches({ apparentC: 12 }, { apparentC: 12, precipMmPerH: 1 });
  expect(intersection(carried, ['waterproof', 'wind-jacket'])).toEqual(['waterproof']);
});

test('a ride that ends in the dark needs lights', () => {
  expect(planStretches({}, { isDark: true }).needsLights).toBe(true);
});

test('overshoes are worn from a cold start', () => {
  expect(planStretches({ apparentC: 2 }, { apparentC: 12 }).wornAtStart).toContain('overshoes');
});

test('overshoes are not carried from a mild start', () => {
  expect(planStretches({ apparentC: 12 }, { apparentC: 2 }).carried).not.toContain('overshoes');
});

test.each([
  ['legs', ['shorts', 'leg-warmers']],
  ['feet', ['wool-socks']],
  ['hands', ['long-gloves']],
] as const)('a cold start to a mild day dresses the %s in %j', (bodyPart, expected) => {
  const { wornAtStart } = planStretches({ apparentC: 7 }, { apparentC: 17 });
  expect(intersection(GARMENTS_BY_BODY_PART[bodyPart], wornAtStart)).toEqual(expected);
});
