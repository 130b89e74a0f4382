import { expect, test } from 'vitest';

import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { measureTrack } from './measure-track';

test('keeps points at least 10 m apart, and the last one', () => {
  const points = runToCompletion(measureTrack(generateTrack({ distanceM: 28, spacingM: 4 })));

  expect(points.map(({ distanceM }) => distanceM)).toEqual([0, 12, 24, 28]);
});
