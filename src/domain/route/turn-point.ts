import { maxBy } from 'es-toolkit';

import { computeDistanceM } from './geodesy';
import { getPointAtDistance } from './point-at-distance';
import type { RouteGeometry, RoutePoint } from './route-geometry';

const MIN_TURN_FRACTION = 0.3;
const MAX_TURN_FRACTION = 0.7;

/** The point farthest from the start if it divides the route about evenly, else the midpoint. */
export function findTurnPoint(points: readonly RoutePoint[], distanceM: number): RoutePoint {
  const start = getPointAtDistance(points, 0);
  const farthest = maxBy(points, (point) => computeDistanceM(start, point)) ?? start;
  const fraction = farthest.distanceM / distanceM;
  return fraction >= MIN_TURN_FRACTION && fraction <= MAX_TURN_FRACTION
    ? farthest
    : getPointAtDistance(points, Math.round(distanceM / 2));
}

export function getTurnDistanceM({ points, turnIndex }: RouteGeometry): number {
  return points[turnIndex]?.distanceM ?? 0;
}
