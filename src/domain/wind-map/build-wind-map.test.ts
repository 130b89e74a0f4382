import { expect, test } from 'vitest';

import { computeScenarioDetail } from '@dev/fixtures/route-detail';
import { generateGeometry } from '@dev/fixtures/tracks';

import { appendReturnLeg } from '../route/route-direction';

/** 0.2° of latitude. */
const NORTH = generateGeometry({ distanceM: 22_240, start: { lat: 52, lon: 5 } });

test('splits a run of the same wind at the turn', () => {
  const { windMap } = computeScenarioDetail({ geometry: appendReturnLeg(NORTH) });

  expect(windMap.windRuns.features.map(({ properties }) => properties)).toEqual([
    { wind: 'neutral', half: 'out' },
    { wind: 'neutral', half: 'back' },
  ]);
});

test('starts each run where the previous one ends', () => {
  const { windMap } = computeScenarioDetail({
    geometry: generateGeometry({ shape: 'loop' }),
    weather: { windMs: 6 },
  });
  const lines = windMap.windRuns.features.map(({ geometry }) => geometry.coordinates);

  expect(lines.length).toBeGreaterThan(3);
  expect(lines.slice(1).map((line) => line[0])).toEqual(
    lines.slice(0, -1).map((line) => line.at(-1)),
  );
});

test('marks the turn, each stop and the start', () => {
  const { windMap } = computeScenarioDetail({
    geometry: appendReturnLeg(NORTH),
    plannedStops: [
      {
        id: '0',
        location: { kind: 'distance', distanceM: 11_120 },
        departure: { kind: 'duration', durationS: 600 },
      },
    ],
  });

  expect(
    windMap.markers.features.map(({ properties, geometry }) => [
      properties.kind,
      geometry.coordinates[1],
    ]),
  ).toEqual([
    ['turn', expect.closeTo(52.2, 2)],
    ['stop', expect.closeTo(52.1, 2)],
    ['start', 52],
  ]);
});

test('marks the finish of a one-way route in place of the turn', () => {
  const { markers } = computeScenarioDetail({ geometry: NORTH }).windMap;

  expect(markers.features.map(({ properties }) => properties.kind)).toEqual(['finish', 'start']);
});

test('continues past 180° on a route over the date line', () => {
  const geometry = generateGeometry({
    distanceM: 22_240,
    start: { lat: 0, lon: 179.9 },
    bearingDeg: 90,
  });

  const { sw, ne } = computeScenarioDetail({ geometry }).windMap.bounds;

  expect([sw[0], ne[0]]).toEqual([expect.closeTo(179.9, 2), expect.closeTo(180.1, 2)]);
});
