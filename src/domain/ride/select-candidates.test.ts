import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';

import { createRecording } from '@dev/fixtures/recording';
import { repeatTrack, rotateTrack } from '@dev/fixtures/track-edits';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { indexRoute } from './indexed-route';
import { type RideSummary, summarizeRecording } from './ride-summary';
import { selectCandidates } from './select-candidates';
import { createTrackSignature } from './track-signature';
import { buildRouteGeometry } from '../route/build-route-geometry';
import type { TrackPoint } from '../route/route-geometry';

const loop = generateTrack({ shape: 'loop', distanceM: 40_000 });

const summarizeRide = (track: TrackPoint[]) =>
  summarizeRecording(createRecording(track, { intervalS: 5 }));

function isCandidate(route: TrackPoint[], ride: Pick<RideSummary, 'distanceM' | 'signature'>) {
  const indexedRoute = runToCompletion(indexRoute(runToCompletion(buildRouteGeometry(route))));
  return runToCompletion(selectCandidates(indexedRoute, [ride])).length === 1;
}

test('a ride on any 82% of a route is a candidate', () => {
  const shapes = constantFrom('oneway', 'loop', 'outback' as const);
  assert(
    property(
      shapes,
      integer({ min: 1, max: 1000 }),
      integer({ min: 0, max: 72 }),
      (shape, seed, startIndex) => {
        const route = generateTrack({ shape, seed, distanceM: 20_000 });
        const ride = route.slice(startIndex, startIndex + 0.82 * route.length);
        expect(isCandidate(route, summarizeRide(ride))).toBe(true);
      },
    ),
    { numRuns: 25 },
  );
});

test('a loop started elsewhere is a candidate', () => {
  expect(isCandidate(loop, summarizeRide(rotateTrack(loop, 0.4)))).toBe(true);
});

test('a summary line with a point every 4 km is a candidate', () => {
  const signature = createTrackSignature(loop.filter((_, index) => index % 80 === 0));
  expect(isCandidate(loop, { distanceM: 40_000, signature })).toBe(true);
});

test.each([
  [
    'another loop of the same length from the same start',
    generateTrack({ shape: 'loop', bearingDeg: 90 }),
  ],
  ['the loop in reverse', loop.toReversed()],
  ['a ride of two laps', repeatTrack(loop, 2)],
])('%s is ruled out', (_, ride) => {
  expect(isCandidate(loop, summarizeRide(ride))).toBe(false);
});

test('a ride with an empty summary line is ruled out', () => {
  expect(isCandidate(loop, { distanceM: 40_000, signature: createTrackSignature([]) })).toBe(false);
});
