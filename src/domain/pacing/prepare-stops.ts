import { clamp } from 'es-toolkit';

import type { PlannedStop } from './planned-stop';
import type { PassageInputs, PreparedStop } from './prepared-route';
import type { RouteGeometry } from '../route/route-geometry';
import { SEGMENT_LENGTH_M } from '../route/segments';
import { getTurnDistanceM } from '../route/turn-point';

/** The segment, other than the first, that starts nearest to `atM`. */
export function findBoundarySegmentIndex({ distanceM }: RouteGeometry, atM: number): number {
  const lastIndex = Math.ceil(distanceM / SEGMENT_LENGTH_M) - 1;
  return Math.max(1, Math.min(Math.round(atM / SEGMENT_LENGTH_M), lastIndex));
}

/** The recorded and planned stops in travel order. `geometry` is in the direction ridden. */
export function prepareStops(
  geometry: RouteGeometry,
  { plannedStops, replayPace, isReversed }: PassageInputs,
): PreparedStop[] {
  const getRiddenDistanceM = (location: PlannedStop['location']) => {
    if (location.kind === 'turn') return getTurnDistanceM(geometry);
    const savedDistanceM = clamp(location.distanceM, 0, geometry.distanceM);
    return isReversed ? geometry.distanceM - savedDistanceM : savedDistanceM;
  };
  const recorded = (replayPace?.stops ?? []).map(({ atM, durationS }) => ({
    atM,
    plannedStopId: null,
    departure: { kind: 'duration', durationS } as const,
  }));
  const planned = plannedStops.map(({ id, location, departure }) => ({
    atM: getRiddenDistanceM(location),
    plannedStopId: id,
    departure,
  }));
  return [...recorded, ...planned]
    .map((stop) => ({ ...stop, segmentIndex: findBoundarySegmentIndex(geometry, stop.atM) }))
    .sort((first, second) => first.atM - second.atM);
}
