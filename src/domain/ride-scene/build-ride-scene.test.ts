import { millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { type RideScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { computeScenarioDetail } from '@dev/fixtures/route-detail';
import { generateGeometry, generateNorthAndBack } from '@dev/fixtures/tracks';

function listWindsByHalf(scenario: RideScenario) {
  return computeScenarioDetail(scenario).scene.halves.map((half) =>
    uniq(half.map(({ wind }) => wind)),
  );
}

test('a south wind is a tailwind northwards and a headwind back', () => {
  const geometry = generateNorthAndBack(20_000);

  expect(listWindsByHalf({ geometry, weather: { windMs: 6, windDirDeg: 180 } })).toEqual([
    ['tailwind'],
    ['headwind'],
  ]);
});

test('shows a wind that turns while the road runs straight', () => {
  const [firstHalf] = listWindsByHalf({
    geometry: generateGeometry({ distanceM: 200_000 }),
    weather: (_, time) => ({
      windMs: 6,
      windDirDeg: time < SUMMER_MORNING + 2 * millisecondsInHour ? 180 : 0,
    }),
  });

  expect([firstHalf?.[0], firstHalf?.at(-1)]).toEqual(['tailwind', 'headwind']);
});

test('gives the mean wind at rider height', () => {
  const { wind } = computeScenarioDetail({ weather: { windMs: 10, windDirDeg: 120 } }).scene;

  expect(wind).toEqual({ speedMs: expect.closeTo(7.6, 1), fromDeg: expect.closeTo(120) });
});
