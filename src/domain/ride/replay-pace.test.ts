import { sum } from 'es-toolkit';
import { assert, constantFrom, integer, property } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRecording, type RecordingOptions, recordRide } from '@dev/fixtures/recording';
import { splitIntoSegments } from '@dev/fixtures/segments';
import { repeatTrack, rotateTrack, shiftTrackEast } from '@dev/fixtures/track-edits';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { computeReplayPace, type ReplayPace } from './replay-pace';
import { buildRouteGeometry } from '../route/build-route-geometry';
import type { TrackPoint } from '../route/route-geometry';

// Each has 400 edges of 50 m, and 200 segments.
const line = generateTrack({ distanceM: 20_000 });
const loop = generateTrack({ distanceM: 20_000, shape: 'loop' });
const outAndBack = generateTrack({ distanceM: 20_000, shape: 'outback' });

/** 20 s a segment for the first 10 km of the ride, then 10 s a segment. */
const SLOW_THEN_FAST = { getSpeedKmh: (atM: number) => (atM < 10_000 ? 18 : 36) };

function replayRide(route: TrackPoint[], ride: TrackPoint[], options?: RecordingOptions) {
  const geometry = runToCompletion(buildRouteGeometry(route));
  const recording = createRecording(ride, options);
  return runToCompletion(computeReplayPace(geometry, splitIntoSegments(geometry), recording));
}

const sumDurationS = (pace: ReplayPace | null, fromKm = 0, toKm = Infinity) =>
  sum(pace?.segmentDurationsS.slice(fromKm * 10, toKm * 10) ?? []);

const listStopsKm = (pace: ReplayPace | null) =>
  pace?.stops.map(({ atM }) => Math.round(atM / 100) / 10);

const createStopOptions = (...distancesM: number[]) => ({
  stops: distancesM.map((atM) => ({ atM, durationS: 600 })),
});

test('a ride that does not match gives no pace', () => {
  expect(replayRide(line, line.toReversed())).toBeNull();
});

describe('segment durations', () => {
  test('each leg of an out-and-back keeps its own pace', () => {
    const pace = replayRide(outAndBack, outAndBack, SLOW_THEN_FAST);
    expect(sumDurationS(pace, 0, 9)).toBeCloseTo(1800, -1);
    expect(sumDurationS(pace, 11, 20)).toBeCloseTo(900, -1);
  });

  test('each lap keeps its own pace', () => {
    const laps = repeatTrack(generateTrack({ distanceM: 10_000, shape: 'loop' }), 2);
    const pace = replayRide(laps, laps, SLOW_THEN_FAST);
    expect(sumDurationS(pace, 0, 10)).toBeCloseTo(2000, -1);
    expect(sumDurationS(pace, 10, 20)).toBeCloseTo(1000, -1);
  });

  test('a loop started halfway keeps each pace on its own road', () => {
    const pace = replayRide(loop, rotateTrack(loop, 0.5), SLOW_THEN_FAST);
    expect(sumDurationS(pace, 1, 9)).toBeCloseTo(800, -1);
    expect(sumDurationS(pace, 11, 19)).toBeCloseTo(1600, -1);
  });

  test('a part that the ride missed takes its mean moving speed', () => {
    const pace = replayRide(line, line.slice(0, 361), {
      ...SLOW_THEN_FAST,
      ...createStopOptions(5000),
    });
    expect(sumDurationS(pace, 18, 20)).toBeCloseTo((2000 * (2000 + 800)) / 18_000, 0);
  });

  test('a sparse planned route takes the recorded moving time', () => {
    const road = generateTrack({ distanceM: 20_000, shape: 'oneway' });
    const sparseRoute = road.filter((_, index) => index % 8 === 0);
    const pace = replayRide(sparseRoute, road, SLOW_THEN_FAST);
    expect(sumDurationS(pace) / 3000).toBeCloseTo(1, 2);
  });

  test('GPS drift in a route saved from the same recording adds no moving time', () => {
    const options = { ...SLOW_THEN_FAST, stops: [{ atM: 12_030, durationS: 1200, driftM: 10 }] };
    const pace = replayRide(recordRide(line, options), line, options);
    expect(sumDurationS(pace) / 3000).toBeCloseTo(1, 2);
  });

  test('a segment walked during a stop still takes some time', () => {
    const pace = replayRide(line, line, {
      getSpeedKmh: (atM) => (atM > 5000 && atM < 5400 ? 3 : 30),
    });
    expect(pace?.segmentDurationsS[52]).toBeGreaterThan(0);
  });

  test('a replay on its own route takes the recorded moving time', () => {
    const shapes = constantFrom('oneway', 'loop', 'outback' as const);
    assert(
      property(
        shapes,
        integer({ min: 1, max: 1000 }),
        integer({ min: 10_000, max: 30_000 }),
        (shape, seed, distanceM) => {
          const track = generateTrack({ shape, seed, distanceM });
          const pace = replayRide(track, track, { getSpeedKmh: () => 36 });
          expect(sumDurationS(pace) / (distanceM / 10)).toBeCloseTo(1, 2);
        },
      ),
      { numRuns: 25 },
    );
  });
});

describe('stops', () => {
  test('a stop keeps its distance and duration', () => {
    expect(replayRide(line, line, createStopOptions(12_340))?.stops).toEqual([
      { atM: 12_340, durationS: 600 },
    ]);
  });

  test('a stop on the way back does not move to the way out', () => {
    expect(listStopsKm(replayRide(outAndBack, outAndBack, createStopOptions(15_000)))).toEqual([
      15,
    ]);
  });

  test('the stops of a loop started halfway are in route order', () => {
    expect(
      listStopsKm(replayRide(loop, rotateTrack(loop, 0.5), createStopOptions(4000, 13_000))),
    ).toEqual([3, 14]);
  });

  test('a stop on a detour counts where the ride left the route', () => {
    const ride = line.toSpliced(161, 0, ...shiftTrackEast(line.slice(160, 161), 600));
    expect(listStopsKm(replayRide(line, ride, createStopOptions(8600)))).toEqual([8]);
  });

  test('stops before joining the route and after finishing it are left out', () => {
    expect(
      listStopsKm(replayRide(line.slice(20, 381), line, createStopOptions(500, 6000, 19_500))),
    ).toEqual([5]);
  });
});
