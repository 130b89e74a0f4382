import { line } from 'd3-shape';
import { range } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from '@/domain/route/geodesy';
import { findEdgeAtDistance } from '@/domain/route/point-at-distance';
import type { PlanePoint } from '@/domain/route/projection';

export interface Frame extends PlanePoint {
  width: number;
  height: number;
}

/** Off centre, so that the arrows of a line and of its reverse alternate instead of meeting. */
const ARROW_PHASE = 0.25;

const generatePath = line<PlanePoint>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

export function formatPath(points: readonly PlanePoint[]): string {
  return generatePath(points) ?? '';
}

function computeExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  // A straight line has no extent on one axis.
  return { center: (min + max) / 2, size: Math.max(max - min, 1) };
}

/** Maps metres east and north to screen points, with `points` centred in `frame` and north up. */
export function createFitTransform(points: readonly PlanePoint[], frame: Frame) {
  const xExtent = computeExtent(points.map(({ x }) => x));
  const yExtent = computeExtent(points.map(({ y }) => y));
  const scale = Math.min(frame.width / xExtent.size, frame.height / yExtent.size);
  return <Point extends PlanePoint>(point: Point): Point => ({
    ...point,
    x: frame.x + frame.width / 2 + (point.x - xExtent.center) * scale,
    y: frame.y + frame.height / 2 - (point.y - yExtent.center) * scale,
  });
}

function normalizeVector(x: number, y: number): PlanePoint {
  const length = Math.hypot(x, y) || 1;
  return { x: x / length, y: y / length };
}

/** Shifts screen points to the right of their direction of travel, like Mapbox's `lineOffset`. */
export function offsetPolyline<Point extends PlanePoint>(points: Point[], offset: number): Point[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const incoming = normalizeVector(point.x - previous.x, point.y - previous.y);
    const outgoing = normalizeVector(next.x - point.x, next.y - point.y);
    const tangent = normalizeVector(incoming.x + outgoing.x, incoming.y + outgoing.y);
    return { ...point, x: point.x - tangent.y * offset, y: point.y + tangent.x * offset };
  });
}

/** SVG transforms that put a right-pointing shape on the line about every `spacing` points. */
export function listTransformsAlong(points: PlanePoint[], spacing: number): string[] {
  let length = 0;
  const measuredPoints = points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    length += Math.hypot(point.x - previous.x, point.y - previous.y);
    return { ...point, distanceM: length };
  });
  const count = Math.ceil(length / spacing);
  return range(count).map((index) => {
    const { start, end, fraction } = findEdgeAtDistance(
      measuredPoints,
      ((index + ARROW_PHASE) / count) * length,
    );
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const angleDeg = Math.atan2(deltaY, deltaX) / RADIANS_PER_DEGREE;
    return `translate(${start.x + deltaX * fraction} ${start.y + deltaY * fraction}) rotate(${angleDeg})`;
  });
}
