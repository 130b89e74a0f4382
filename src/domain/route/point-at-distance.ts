import { interpolatePosition } from './geodesy';
import type { MeasuredPosition, Position, RoutePoint } from './route-geometry';

interface EdgeLocation<Point> {
  start: Point;
  end: Point;
  startIndex: number;
  /** From 0 at `start` to 1 at `end`. */
  fraction: number;
}

/** Binary search of `points`, which ascend by `distanceM`. A distance outside them is clamped. */
export function findEdgeAtDistance<Point extends { distanceM: number }>(
  points: readonly Point[],
  distanceM: number,
): EdgeLocation<Point> {
  let startIndex = 0;
  let endIndex = points.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    const middle = points[middleIndex];
    if (middle && middle.distanceM <= distanceM) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const start = points[startIndex];
  const end = points[endIndex];
  if (!start || !end) throw new RangeError('points must not be empty.');

  if (distanceM <= start.distanceM) return { start, end, startIndex, fraction: 0 };
  if (distanceM >= end.distanceM) return { start, end, startIndex, fraction: 1 };
  const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
  return { start, end, startIndex, fraction };
}

export function getPositionAtDistance(
  points: readonly MeasuredPosition[],
  distanceM: number,
): Position {
  const { start, end, fraction } = findEdgeAtDistance(points, distanceM);
  return interpolatePosition(start, end, fraction);
}

export function getPointAtDistance(points: readonly RoutePoint[], distanceM: number): RoutePoint {
  const { start, end, fraction } = findEdgeAtDistance(points, distanceM);
  const { lat, lon } = interpolatePosition(start, end, fraction);
  const elevationM =
    start.elevationM === null || end.elevationM === null
      ? null
      : start.elevationM + (end.elevationM - start.elevationM) * fraction;
  return { lat, lon, elevationM, distanceM };
}
