import { expect, test } from 'vitest';

import { METRIC_UNITS } from '@/domain/units/units';

import { addArticle, describeLocation, joinWithAnd } from './phrases';

test.each([
  [['wind'], 'wind'],
  [['wind', 'rain'], 'wind and rain'],
  [['wind', 'rain', 'ice'], 'wind, rain and ice'],
])('%j reads "%s"', (phrases, expected) => {
  expect(joinWithAnd(phrases)).toBe(expected);
});

test.each([
  ['an', [8, 11, 18, 85]],
  ['a', [1, 19, 28, 110]],
])('"%s" precedes %j', (article, speeds) => {
  expect(speeds.map((speed) => addArticle(`${speed} mph`))).toEqual(
    speeds.map((speed) => `${article} ${speed} mph`),
  );
});

test.each([
  [0, 40_000, 'all the way'],
  [0, 12_000, 'until km 12'],
  [30_000, 40_000, 'from km 30'],
  [12_000, 30_000, 'from km 12 to km 30'],
  [11_900, 12_100, 'near km 12'],
  [0, 200, 'at the start'],
  [39_800, 40_000, 'at the finish'],
])('%i m to %i m of a 40 km route is "%s"', (fromM, toM, expected) => {
  expect(describeLocation({ fromM, toM, fromAt: 0, toAt: 0 }, 40_000, METRIC_UNITS)).toBe(expected);
});
