import { expect, test } from 'vitest';

import { recordRide } from '@dev/fixtures/recording';
import { shiftTrackEast } from '@dev/fixtures/track-edits';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { removePositionSpikes } from './remove-position-spikes';
import type { TrackPoint } from '../route/route-geometry';

// 1,001 points, 10 m and 1 s apart.
const ride = recordRide(generateTrack({ distanceM: 10_000 }), { getSpeedKmh: () => 36 });

const removeSpikes = (points: TrackPoint[]) => runToCompletion(removePositionSpikes(points));

test.each([
  ['start', 0],
  ['middle', 500],
  ['end', 998],
])('a spike at the %s of a ride is removed', (_, index) => {
  const points = shiftTrackEast(ride, 5000, index, index + 3);

  expect(removeSpikes(points)).toEqual(ride.toSpliced(index, 3));
});

test('a long run of points after a jump is kept', () => {
  expect(removeSpikes(shiftTrackEast(ride, 5000, 500))).toHaveLength(1001);
});

test('a point between two tunnels is kept', () => {
  const points = [...ride.slice(0, 200), ride[500], ...ride.slice(800)];

  expect(removeSpikes(points)).toEqual(points);
});

test('points without times are kept', () => {
  const points = shiftTrackEast(generateTrack(), 5000, 100, 101);

  expect(removeSpikes(points)).toEqual(points);
});
