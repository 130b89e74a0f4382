import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { planFuel } from './fuel-plan';

/** 108 km at 27 km/h takes four hours; segment 540 starts halfway. */
const HALFWAY_INDEX = 540;
const geometry = generateGeometry({ distanceM: 108_000 });

function planFourHours({ weather = {}, stops = [], carbsGPerH = 60 } = {}) {
  return planFuel(evaluateScenario({ geometry, weather }).conditions, stops, carbsGPerH);
}

test('carbs are the hourly target times the moving hours', () => {
  expect(planFourHours({ carbsGPerH: 80 }).total.carbsG).toBe(320);
});

test('fluid is 500 ml an hour up to 20 °C', () => {
  expect(planFourHours({ weather: { tempC: 20 } }).total.fluidMl).toBe(2000);
});

test('fluid rises linearly with air temperature above 20 °C', () => {
  expect(planFourHours({ weather: { tempC: 27.5 } }).total.fluidMl).toBe(4 * (500 + 225));
});

test('sodium is 500 mg a litre', () => {
  expect(planFourHours().total.sodiumMg).toBe(1000);
});

test('bottles round up', () => {
  expect(planFourHours().total.bottleCount).toBe(Math.ceil(2000 / 750));
});

test('a stop ends a leg with a refill', () => {
  const { legs } = planFourHours({ stops: [{ segmentIndex: HALFWAY_INDEX, durationS: 90 }] });
  expect(legs).toMatchObject([
    { toM: 54_000, fluidMl: 1000, refillDurationS: 90 },
    { toM: 108_000, fluidMl: 1000, refillDurationS: null },
  ]);
});

test('a stop of five minutes reduces the bottles to carry', () => {
  const stops = [{ segmentIndex: HALFWAY_INDEX, durationS: 300 }];
  expect(planFourHours({ stops }).carriedBottleCount).toBe(2);
});

test('a stop under five minutes does not reduce the bottles to carry', () => {
  const stops = [{ segmentIndex: HALFWAY_INDEX, durationS: 299 }];
  expect(planFourHours({ stops }).carriedBottleCount).toBe(3);
});

test('two stops at one segment are one refill', () => {
  const stops = [70, 1800].map((durationS) => ({ segmentIndex: HALFWAY_INDEX, durationS }));
  expect(planFourHours({ stops }).legs).toMatchObject([
    { refillDurationS: 1870 },
    { refillDurationS: null },
  ]);
});

test('a stop that the rider rides straight through is no refill', () => {
  const stops = [{ segmentIndex: HALFWAY_INDEX, durationS: 0 }];
  expect(planFourHours({ stops }).legs).toHaveLength(1);
});

test('two bottles last three hours on a mild day', () => {
  expect(planFourHours().bottleCageRangeM).toBeCloseTo(3 * 27_000);
});
