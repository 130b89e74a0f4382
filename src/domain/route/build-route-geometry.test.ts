import { describe, expect, test } from 'vitest';

import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { buildRouteGeometry } from './build-route-geometry';
import { getPointAtDistance } from './point-at-distance';
import type { TrackPoint } from './route-geometry';

const buildGeometry = (points: TrackPoint[]) => runToCompletion(buildRouteGeometry(points));

describe('distance', () => {
  test('is measured before simplification', () => {
    // Steps of 4 m north and 3 m across: a zigzag within the tolerance, 5 m a step.
    const points = generateTrack({ start: { lat: 0, lon: 5 }, distanceM: 400, spacingM: 4 }).map(
      (point, index) => ({ ...point, lon: 5 + ((index % 2) * 3) / 111_195 }),
    );
    const geometry = buildGeometry(points);

    expect(geometry.distanceM).toBe(500);
    expect(geometry.points).toHaveLength(3);
  });

  test('can be 2,000 km', () => {
    expect(generateGeometry({ distanceM: 2_000_000, spacingM: 50_000 }).distanceM).toBe(2_000_000);
  });

  test('cannot exceed 2,000 km', () => {
    expect(() => generateGeometry({ distanceM: 2_000_001, spacingM: 50_000 })).toThrow(
      expect.objectContaining({ code: 'route-too-long' }),
    );
  });

  test.each([0, 1, 5])('cannot come from %d points at one position', (pointCount) => {
    const [point] = generateTrack();

    expect(() => buildGeometry(Array.from({ length: pointCount }, () => point))).toThrow(
      expect.objectContaining({ code: 'no-track-points' }),
    );
  });
});

describe('ascent', () => {
  test('of a steady climb is its rise', () => {
    expect(
      generateGeometry({ distanceM: 10_000, getElevationM: (atM) => atM * 0.05 }).ascentM,
    ).toBe(500);
  });

  test('leaves out descents', () => {
    const { ascentM } = generateGeometry({
      distanceM: 10_000,
      getElevationM: (atM) => Math.max(100, Math.abs(atM - 4000) / 10),
    });

    expect(ascentM).toBe(500);
  });

  test('leaves out noise that averages out over 100 m', () => {
    const { ascentM } = generateGeometry({
      distanceM: 5000,
      spacingM: 5,
      getElevationM: (atM) => 100 + 3 * Math.sin((2 * Math.PI * atM) / 20),
    });

    expect(ascentM).toBe(0);
  });

  test('leaves out undulations under 1 m', () => {
    const { ascentM } = generateGeometry({
      getElevationM: (atM) => 100 + 0.45 * Math.sin(atM / 200),
    });

    expect(ascentM).toBe(0);
  });
});

describe('elevation', () => {
  test.each([null, 0])('is absent when every point has %s', (elevationM) => {
    const geometry = buildGeometry(generateTrack().map((point) => ({ ...point, elevationM })));

    expect(geometry.ascentM).toBeNull();
    expect(geometry.points.filter((point) => point.elevationM !== null)).toEqual([]);
  });

  test('is interpolated in gaps and extended to the ends', () => {
    const elevationsM = [null, 100, null, null, 160, null];
    const track = generateTrack({ distanceM: 5000, spacingM: 1000 });
    const { points } = buildGeometry(
      track.map((point, index) => ({ ...point, elevationM: elevationsM[index] })),
    );

    expect([0, 2000, 5000].map((atM) => getPointAtDistance(points, atM).elevationM)).toEqual([
      100, 120, 160,
    ]);
  });

  test('of 0 in the mountains is a gap', () => {
    const geometry = generateGeometry({ getElevationM: (atM) => (atM % 5000 < 200 ? 0 : 800) });

    expect(geometry.ascentM).toBe(0);
  });

  test('of 0 at the foot of a climb is sea level', () => {
    const climb = { distanceM: 10_000, spacingM: 5000, getElevationM: (atM: number) => atM / 10 };

    expect(generateGeometry(climb).ascentM).toBe(1000);
  });

  test('is taken from a point that repeats a position', () => {
    const track = generateTrack({ distanceM: 1000, getElevationM: (atM) => atM / 10 });
    const repeatedTrack = track.flatMap((point) => [{ ...point, elevationM: null }, point]);

    expect(buildGeometry(repeatedTrack).ascentM).toBe(100);
  });
});

test('the time zone is that of the start', () => {
  const easternPortugal = { lat: 38.88, lon: -7.4 };

  expect(
    generateGeometry({ start: easternPortugal, bearingDeg: 90, distanceM: 100_000 }).timeZone,
  ).toBe('Europe/Lisbon');
});
