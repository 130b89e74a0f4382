import { describe, expect, test } from 'vitest';

import { createRecording, type RecordingOptions, recordRide } from '@dev/fixtures/recording';
import { generateTrack, movePosition } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { buildRecording } from './build-recording';
import type { TrackPoint } from '../route/route-geometry';

const track = generateTrack({ distanceM: 4000 });
const TEN_METRES_PER_SECOND = { getSpeedKmh: () => 36 };

const buildFromPoints = (points: TrackPoint[]) => runToCompletion(buildRecording(points));

const recordWithStops = (...stops: Required<RecordingOptions>['stops']) =>
  createRecording(track, { ...TEN_METRES_PER_SECOND, stops });

function shiftClockHalfway(shiftS: number) {
  return recordRide(track, TEN_METRES_PER_SECOND).map((point, index) => ({
    ...point,
    time: 1000 * (index > 200 ? index + shiftS : index),
  }));
}

describe('stops', () => {
  test('a standstill is a stop, without the seconds of riding in and out', () => {
    const stop = { atM: 2000, durationS: 1200 };
    expect(recordWithStops(stop).stops).toEqual([stop]);
  });

  test('a stop counts towards the elapsed time but not the moving time', () => {
    const recording = recordWithStops({ atM: 2000, durationS: 1200 });
    expect(recording).toMatchObject({ elapsedTimeS: 1600, movingTimeS: 400 });
  });

  test('a standstill is a stop only when it is over 60 s', () => {
    const { stops } = recordWithStops({ atM: 1000, durationS: 60 }, { atM: 3000, durationS: 61 });
    expect(stops).toEqual([{ atM: 3000, durationS: 61 }]);
  });

  test('waiting at the start and at the finish are stops', () => {
    const stops = [
      { atM: 0, durationS: 90 },
      { atM: 4000, durationS: 300 },
    ];
    expect(recordWithStops(...stops).stops).toEqual(stops);
  });

  test('a gap left by auto-pause is a stop', () => {
    const { stops } = recordWithStops({ atM: 2000, durationS: 600, isAutoPaused: true });
    expect(stops).toEqual([{ atM: 2000, durationS: 600 }]);
  });

  test('a rest day of a tour is a stop', () => {
    const { stops } = recordWithStops({ atM: 2000, durationS: 40 * 3600, isAutoPaused: true });
    expect(stops).toEqual([{ atM: 2000, durationS: 40 * 3600 }]);
  });

  test('a gap at riding speed, as in a tunnel, is not a stop', () => {
    expect(buildFromPoints(recordRide(track).toSpliced(100, 200))?.stops).toEqual([]);
  });

  test('walking under 1 m/s is a stop even beyond 25 m', () => {
    const { stops } = createRecording(track, {
      getSpeedKmh: (atM) => (atM >= 2000 && atM < 2100 ? 1.8 : 36),
    });
    expect(stops).toEqual([{ atM: 2000, durationS: 200 }]);
  });

  test('GPS drift faster than 1 m/s leaves a stop whole', () => {
    const { stops } = recordWithStops({ atM: 2000, durationS: 1200, driftM: 15 });
    expect(stops).toEqual([{ atM: expect.closeTo(2000, -2), durationS: expect.closeTo(1200, -1) }]);
  });

  test('GPS drift at a stop adds no distance', () => {
    const { distanceM } = recordWithStops({ atM: 2000, durationS: 1200, driftM: 15 });
    expect(distanceM).toBeCloseTo(4000, -2);
  });

  test('one stray position does not split a stop', () => {
    const stop = { atM: 2000, durationS: 600 };
    const points = recordRide(track, { ...TEN_METRES_PER_SECOND, stops: [stop] }).map(
      (point, index) => (index === 500 ? { ...point, ...movePosition(point, 90, 80) } : point),
    );
    expect(buildFromPoints(points)?.stops).toEqual([stop]);
  });
});

describe('samples', () => {
  test('a 1 s recording is thinned to the first point after every 50 m', () => {
    const { samples } = createRecording(track, { getSpeedKmh: () => 8 * 3.6 });
    expect(samples.slice(0, 3).map(({ distanceM }) => distanceM)).toEqual([0, 56, 112]);
  });

  test.each([
    ['back an hour', -3600],
    ['forward a month', 30 * 24 * 3600],
  ])('a clock that is set %s costs only that interval', (_, shiftS) => {
    expect(buildFromPoints(shiftClockHalfway(shiftS))).toMatchObject({
      distanceM: 4000,
      elapsedTimeS: 399,
    });
  });

  test('a clock that is wrong until the first fix does not change the date', () => {
    const startAt = Date.UTC(2027, 5, 15, 8);
    const points = recordRide(track, { startAt });
    expect(buildFromPoints([{ ...points[0], time: 0 }, ...points])?.startedAt).toBe(startAt);
  });

  test.each([3600, -3600])('one timestamp that is off by %i s makes no stop', (errorS) => {
    const points = recordRide(track, TEN_METRES_PER_SECOND);
    points[200].time += 1000 * errorS;
    expect(buildFromPoints(points)?.stops).toEqual([]);
  });

  test('a track without times gives no recording', () => {
    expect(buildFromPoints(track)).toBeNull();
  });

  test('a device that never moves gives no recording', () => {
    const points = recordRide(track, { stops: [{ atM: 0, durationS: 600 }] });
    expect(buildFromPoints(points.slice(0, 600))).toBeNull();
  });
});
