import { expect, test } from 'vitest';

import { splitIntoSegments } from '@dev/fixtures/segments';
import { generateGeometry, generateNorthAndBack, type TrackOptions } from '@dev/fixtures/tracks';

import { listForecastLocations, listSamplePoints } from './forecast-locations';

function listSampleDistancesM(options: TrackOptions) {
  return listSamplePoints(splitIntoSegments(generateGeometry(options))).map(
    ({ distanceM }) => distanceM,
  );
}

test('samples a flat route at its start, every 5 km and its last segment', () => {
  expect(listSampleDistancesM({ distanceM: 12_000 })).toEqual([0, 5000, 10_000, 11_900]);
});

test('samples a climb at 4 km/h about every kilometre, which is 15 minutes', () => {
  const [, first, second] = listSampleDistancesM({
    distanceM: 6000,
    getElevationM: (atM) => 1 + 0.12 * atM,
  });
  expect(second - first).toBeOneOf([900, 1000]);
});

test('snaps locations to a 0.02° grid and sorts them, whichever way the route runs', () => {
  // 5 km south is 51.955° and 9.9 km is 51.911°.
  const geometry = generateGeometry({ distanceM: 10_000, bearingDeg: 180 });
  expect(listForecastLocations(splitIntoSegments(geometry))).toEqual([
    { lat: 51.92, lon: 5 },
    { lat: 51.96, lon: 5 },
    { lat: 52, lon: 5 },
  ]);
});

test('lists a location once when the route passes it twice', () => {
  const geometry = generateNorthAndBack(10_000);
  expect(listForecastLocations(splitIntoSegments(geometry))).toHaveLength(3);
});

test('gives 0 rather than −0 just west of Greenwich', () => {
  const geometry = generateGeometry({ distanceM: 50, start: { lat: 51.5, lon: -0.001 } });
  expect(listForecastLocations(splitIntoSegments(geometry))).toEqual([{ lat: 51.5, lon: 0 }]);
});
