import { describe, expect, test } from 'vitest';

import { createRecording } from '@dev/fixtures/recording';
import { repeatTrack, rotateTrack, shiftTrackEast } from '@dev/fixtures/track-edits';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { indexRoute } from './indexed-route';
import { matchRecording } from './match-recording';
import { buildRouteGeometry } from '../route/build-route-geometry';
import type { TrackPoint } from '../route/route-geometry';

// Each has 400 edges of 50 m.
const line = generateTrack({ distanceM: 20_000 });
const road = generateTrack({ distanceM: 20_000, shape: 'oneway' });
const loop = generateTrack({ distanceM: 20_000, shape: 'loop' });
const outAndBack = generateTrack({ distanceM: 20_000, shape: 'outback' });

function isMatch({ route, ride }: { route: TrackPoint[]; ride: TrackPoint[] }) {
  const indexedRoute = runToCompletion(indexRoute(runToCompletion(buildRouteGeometry(route))));
  return runToCompletion(matchRecording(indexedRoute, createRecording(ride))) !== null;
}

describe('proximity', () => {
  test('a ride matches within 100 m of the route and not beyond', () => {
    expect(isMatch({ route: line, ride: shiftTrackEast(line, 95) })).toBe(true);
    expect(isMatch({ route: line, ride: shiftTrackEast(line, 105) })).toBe(false);
  });

  test('a planned route with a point every 400 m matches a 1 s recording', () => {
    expect(isMatch({ route: road.filter((_, index) => index % 8 === 0), ride: road })).toBe(true);
  });

  test('a ride across the date line matches its route', () => {
    const track = generateTrack({ start: { lat: -17, lon: 179.9 }, bearingDeg: 90 });
    expect(isMatch({ route: track, ride: track })).toBe(true);
  });

  test('a 50 m ride matches its route', () => {
    const track = generateTrack({ distanceM: 50 });
    expect(isMatch({ route: track, ride: track })).toBe(true);
  });
});

describe('coverage', () => {
  test('the ride must cover 80% of the route', () => {
    expect(isMatch({ route: road, ride: road.slice(0, 0.82 * 400) })).toBe(true);
    expect(isMatch({ route: road, ride: road.slice(0, 0.78 * 400) })).toBe(false);
  });

  test('the route must cover 80% of the ride', () => {
    expect(isMatch({ route: road.slice(0, 0.82 * 400), ride: road })).toBe(true);
    expect(isMatch({ route: road.slice(0, 0.78 * 400), ride: road })).toBe(false);
  });

  test('a ride that turns early does not cover the rest of an out-and-back', () => {
    const ride = [...outAndBack.slice(0, 150), ...outAndBack.slice(250)];
    expect(isMatch({ route: outAndBack, ride })).toBe(false);
  });

  test('the way out alone does not match an out-and-back', () => {
    expect(isMatch({ route: outAndBack, ride: outAndBack.slice(0, 201) })).toBe(false);
  });

  test('an out-and-back ride does not match the way out alone', () => {
    expect(isMatch({ route: outAndBack.slice(0, 201), ride: outAndBack })).toBe(false);
  });

  test.each([
    { rideLaps: 3, routeLaps: 3, expected: true },
    { rideLaps: 1, routeLaps: 3, expected: false },
    { rideLaps: 3, routeLaps: 1, expected: false },
    { rideLaps: 2, routeLaps: 3, expected: false },
  ])(
    '$rideLaps laps match a route of $routeLaps: $expected',
    ({ rideLaps, routeLaps, expected }) => {
      expect(
        isMatch({ route: repeatTrack(loop, routeLaps), ride: repeatTrack(loop, rideLaps) }),
      ).toBe(expected);
    },
  );
});

describe('order', () => {
  test.each([
    ['one-way route', road],
    ['loop', loop],
  ])('a reversed ride does not match its %s', (_, track) => {
    expect(isMatch({ route: track, ride: track.toReversed() })).toBe(false);
  });

  test.each([0.01, 0.3, 0.5, 0.99])('a loop matches a ride started at %d of it', (fraction) => {
    expect(isMatch({ route: loop, ride: rotateTrack(loop, fraction) })).toBe(true);
  });

  test('a one-way route does not match its halves in the wrong order', () => {
    const openLoop = loop.slice(0, 370);
    expect(isMatch({ route: openLoop, ride: rotateTrack(openLoop, 0.5) })).toBe(false);
  });

  test('a loop matches a ride that turns back for 500 m on the way', () => {
    const ride = [...loop.slice(0, 200), ...loop.slice(190, 200).toReversed(), ...loop.slice(190)];
    expect(isMatch({ route: loop, ride })).toBe(true);
  });

  test('a loop matches a ride that follows another part of it on the way to its start', () => {
    const narrowLoop = [...line, ...shiftTrackEast(line, 500).toReversed()];
    const ride = [...narrowLoop.slice(590, 600), ...rotateTrack(narrowLoop, 0.25)];
    expect(isMatch({ route: narrowLoop, ride })).toBe(true);
  });
});
