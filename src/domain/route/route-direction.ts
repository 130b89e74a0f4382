import { assertDistanceWithinLimit } from './distance-limit';
import type { RouteGeometry, RoutePoint } from './route-geometry';

/** `points` in reverse order, with distances that end at `endDistanceM`. */
function reversePoints(points: readonly RoutePoint[], endDistanceM: number): RoutePoint[] {
  return points.toReversed().map(({ lat, lon, elevationM, distanceM }) => ({
    lat,
    lon,
    elevationM,
    distanceM: endDistanceM - distanceM,
  }));
}

function computeDescentM(points: readonly RoutePoint[], ascentM: number): number {
  const netRiseM = (points.at(-1)?.elevationM ?? 0) - (points[0]?.elevationM ?? 0);
  return Math.max(0, Math.round(ascentM - netRiseM));
}

/** The same route ridden the other way. It keeps its turn point and its time zone. */
export function reverseRouteGeometry(geometry: RouteGeometry): RouteGeometry {
  const { points, distanceM, ascentM, turnIndex } = geometry;
  return {
    ...geometry,
    points: reversePoints(points, distanceM),
    ascentM: ascentM === null ? null : computeDescentM(points, ascentM),
    turnIndex: points.length - 1 - turnIndex,
  };
}

/** Turns a one-way route into an out-and-back. A closed route is returned unchanged. */
export function appendReturnLeg(geometry: RouteGeometry): RouteGeometry {
  if (geometry.loop !== 'oneway') return geometry;

  const { points, ascentM, timeZone } = geometry;
  const distanceM = 2 * geometry.distanceM;
  assertDistanceWithinLimit(distanceM);
  return {
    points: [...points, ...reversePoints(points.slice(0, -1), distanceM)],
    distanceM,
    ascentM: ascentM === null ? null : ascentM + computeDescentM(points, ascentM),
    loop: 'outback',
    turnIndex: points.length - 1,
    timeZone,
  };
}
