import lookUpTimeZone from '@photostructure/tz-lookup';

import type { IncrementalTask } from '../incremental-task';
import { completeElevations } from './complete-elevations';
import { assertDistanceWithinLimit } from './distance-limit';
import { computeAscentM } from './elevation';
import { measureTrack } from './measure-track';
import type { RouteGeometry, RoutePoint, TrackPoint } from './route-geometry';
import { RouteImportError } from './route-import-error';
import { detectRouteShape } from './route-shape';
import { simplifyPoints } from './simplify-points';
import { findTurnPoint } from './turn-point';

/** Five decimals of a degree are about 1 m. */
function roundPoint({ lat, lon, elevationM, distanceM }: RoutePoint): RoutePoint {
  return {
    lat: Math.round(lat * 1e5) / 1e5,
    lon: Math.round(lon * 1e5) / 1e5,
    elevationM: elevationM === null ? null : Math.round(elevationM * 10) / 10,
    distanceM,
  };
}

/** Throws a `RouteImportError` for a track that has no length or exceeds the distance limit. */
export function* buildRouteGeometry(
  trackPoints: readonly TrackPoint[],
): IncrementalTask<RouteGeometry> {
  const measuredPoints = yield* measureTrack(trackPoints);
  const start = measuredPoints[0];
  const distanceM = measuredPoints.at(-1)?.distanceM ?? 0;
  if (!start || distanceM === 0) {
    throw new RouteImportError('no-track-points', 'trackPoints has under 2 distinct positions.');
  }
  assertDistanceWithinLimit(distanceM);

  yield* completeElevations(measuredPoints);
  const ascentM = yield* computeAscentM(measuredPoints);
  const points = yield* simplifyPoints(measuredPoints);
  const loop = yield* detectRouteShape(points, distanceM);
  const turn = findTurnPoint(points, distanceM);
  yield;
  const outbound = points.filter((point) => point.distanceM < turn.distanceM);
  const inbound = points.filter((point) => point.distanceM > turn.distanceM);
  return {
    points: [...outbound, turn, ...inbound].map(roundPoint),
    distanceM,
    ascentM,
    loop,
    turnIndex: outbound.length,
    timeZone: lookUpTimeZone(start.lat, start.lon),
  };
}
