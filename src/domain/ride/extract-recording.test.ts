import { expect, test } from 'vitest';

import { recordRide } from '@dev/fixtures/recording';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { extractRecording } from './extract-recording';
import type { TrackPoint } from '../route/route-geometry';

const START_AT = Date.parse('2026-05-16T08:00:00Z');
const track = generateTrack({ distanceM: 10_000 });
const recordedPoints = recordRide(track, { startAt: START_AT });

const extractFromPoints = (points: TrackPoint[], isCourse = false) =>
  runToCompletion(extractRecording(points, { isCourse }));

const removeEveryNthTime = (period: number) =>
  recordedPoints.map((point, index) => (index % period === 1 ? { ...point, time: null } : point));

const delayEveryOtherPoint = (delayMilliseconds: number) =>
  recordedPoints.map((point, index) => ({
    ...point,
    time: START_AT + index * 1000 + (index % 2) * delayMilliseconds,
  }));

test('a track with whole-second times and a varying speed is a recording', () => {
  expect(extractFromPoints(recordedPoints)).toMatchObject({
    startedAt: START_AT,
    distanceM: 10_000,
  });
});

test('a course is not a recording, whatever its times', () => {
  expect(extractFromPoints(recordedPoints, true)).toBeNull();
});

test('a track without times is not a recording', () => {
  expect(extractFromPoints(track)).toBeNull();
});

test('a recording needs a time on 90% of its points', () => {
  expect(extractFromPoints(removeEveryNthTime(11))).not.toBeNull();
  expect(extractFromPoints(removeEveryNthTime(9))).toBeNull();
});

test('a track with the same time on every point is not a recording', () => {
  expect(extractFromPoints(track.map((point) => ({ ...point, time: START_AT })))).toBeNull();
});

test('most intervals of a recording are within 0.1 s of a whole second', () => {
  expect(extractFromPoints(delayEveryOtherPoint(100))).not.toBeNull();
  expect(extractFromPoints(delayEveryOtherPoint(101))).toBeNull();
});

test('a track at a constant speed is not a recording, even with a scheduled pause', () => {
  const stops = [{ atM: 5000, durationS: 900 }];
  expect(extractFromPoints(recordRide(track, { getSpeedKmh: () => 20, stops }))).toBeNull();
});

test('a ride that holds its median speed for only 70% of its distance is a recording', () => {
  const points = recordRide(track, { getSpeedKmh: (atM) => (atM < 7000 ? 30 : 25) });
  expect(extractFromPoints(points)).not.toBeNull();
});

test('a track with a mean speed over 120 km/h is not a recording', () => {
  expect(extractFromPoints(recordRide(track, { speedKmh: 115 }))).not.toBeNull();
  expect(extractFromPoints(recordRide(track, { speedKmh: 125 }))).toBeNull();
});
