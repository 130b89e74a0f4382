import { expect, test } from 'vitest';

import { METRIC_UNITS, US_UNITS } from '@/domain/units/units';

import {
  describeDistanceRange,
  EMPTY_ROUTE_FILTER,
  matchesRouteFilter,
  type RouteFilter,
} from './route-filter';

test.each([
  [39_400, false],
  [39_600, true],
  [60_000, true],
  [80_400, true],
  [80_600, false],
])('a route of %i m is within 40 to 80 km as shown: %s', (distanceM, expected) => {
  const filter = { sources: [], minDistanceM: 40_000, maxDistanceM: 80_000 };

  expect(matchesRouteFilter({ source: 'file', distanceM }, filter, METRIC_UNITS)).toBe(expected);
});

test.each([
  ['file', true],
  ['activity', false],
] as const)('a route from source %s matches a filter on files: %s', (source, expected) => {
  const filter: RouteFilter = { ...EMPTY_ROUTE_FILTER, sources: ['file'] };

  expect(matchesRouteFilter({ source, distanceM: 1000 }, filter, METRIC_UNITS)).toBe(expected);
});

test.each([
  [null, null, null],
  [32_187, null, 'From 20 mi'],
  [null, 80_467, 'Up to 50 mi'],
  [32_187, 80_467, '20 mi to 50 mi'],
])('describes %s m to %s m in miles as %j', (minDistanceM, maxDistanceM, expected) => {
  expect(describeDistanceRange({ sources: [], minDistanceM, maxDistanceM }, US_UNITS)).toBe(
    expected,
  );
});
