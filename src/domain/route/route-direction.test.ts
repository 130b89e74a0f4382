import { describe, expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { generateGeometry } from '@dev/fixtures/tracks';

import { appendReturnLeg, reverseRouteGeometry } from './route-direction';

const climb = generateGeometry({ distanceM: 10_000, getElevationM: (atM) => atM * 0.05 });
const triangle = createPolygonGeometry([0, 0], [0, 4000], [3000, 0], [0, 0]);

describe('reverseRouteGeometry', () => {
  test('measures distances from the other end', () => {
    expect(reverseRouteGeometry(triangle).points.map((point) => point.distanceM)).toEqual([
      0, 3000, 8000, 12_000,
    ]);
  });

  test('keeps the turn at the same position', () => {
    const { points, turnIndex } = reverseRouteGeometry(triangle);

    expect(points[turnIndex].distanceM).toBe(12_000 - 4000);
  });

  test('turns a climb into a descent', () => {
    expect(reverseRouteGeometry(climb).ascentM).toBe(0);
  });
});

describe('appendReturnLeg', () => {
  test('returns to the start at twice the distance', () => {
    const geometry = appendReturnLeg(climb);

    expect(geometry).toMatchObject({ loop: 'outback', distanceM: 20_000 });
    expect(geometry.points.at(-1)).toEqual({ ...climb.points[0], distanceM: 20_000 });
  });

  test('turns at the far end', () => {
    const { points, turnIndex } = appendReturnLeg(climb);

    expect(points[turnIndex]).toEqual(climb.points.at(-1));
  });

  test('counts the outbound descent as ascent', () => {
    expect(appendReturnLeg(reverseRouteGeometry(climb)).ascentM).toBe(500);
  });

  test('never doubles a closed route', () => {
    expect(appendReturnLeg(triangle)).toBe(triangle);
  });

  test('refuses a doubled distance over 2,000 km', () => {
    const geometry = generateGeometry({ distanceM: 1_000_001, spacingM: 50_000 });

    expect(() => appendReturnLeg(geometry)).toThrow(
      expect.objectContaining({ code: 'route-too-long' }),
    );
  });
});
