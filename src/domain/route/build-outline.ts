import simplify from 'simplify-js';

import { downsampleItems } from './downsample';
import { projectToPlane } from './projection';
import type { Position } from './route-geometry';

const MAX_OUTLINE_POINT_COUNT = 60;
const MAX_INPUT_POINT_COUNT = 400;
/** Tried in turn, as fractions of the greatest distance from the start. */
const TOLERANCE_RATIOS = [0.004, 0.006, 0.01, 0.02, 0.05];

/** The few positions that a thumbnail of the route needs. */
export function buildOutline(positions: readonly Position[]): Position[] {
  const origin = positions[0];
  if (!origin) return [];

  let points = downsampleItems(positions, MAX_INPUT_POINT_COUNT).map((position) => ({
    ...projectToPlane(position, origin),
    position,
  }));
  const extentM = Math.max(...points.map(({ x, y }) => Math.hypot(x, y)));

  for (const toleranceRatio of TOLERANCE_RATIOS) {
    // simplify returns a subset of its input, which its types do not express.
    points = simplify(points, extentM * toleranceRatio, true) as typeof points;
    if (points.length <= MAX_OUTLINE_POINT_COUNT) break;
  }
  // A route of many laps can still be over the limit, and its first laps give the same picture.
  return points
    .slice(0, MAX_OUTLINE_POINT_COUNT)
    .map(({ position: { lat, lon } }) => ({ lat, lon }));
}
