import { sortBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { indexRoute } from './indexed-route';
import { matchRecording } from './match-recording';
import type { StretchPair } from './pair-stretches';
import type { Recording, Stop } from './recording';
import type { RouteGeometry, Segment } from '../route/route-geometry';
import { SEGMENT_LENGTH_M } from '../route/segments';

/** Distance covered during a stop or in a GPS jump has no moving time, but a segment needs some. */
const MIN_SEGMENT_DURATION_S = 0.1;

/** A recording's timing, mapped onto the segments of a route. */
export interface ReplayPace {
  /** Moving time of each route segment, by segment index. */
  segmentDurationsS: number[];
  /** The recorded stops in ascending order of `atM`, which is a route distance. */
  stops: Stop[];
}

/** Every metre takes `meanPaceSPerM`, except those that a pair gives their recorded pace. */
function computeSegmentDurations(
  segments: readonly Segment[],
  pairs: readonly StretchPair[],
  meanPaceSPerM: number,
): number[] {
  const timings = segments.map(({ lengthM }) => ({ lengthM, durationS: lengthM * meanPaceSPerM }));
  for (const { routeStartM, routeLengthM, movingTimeS } of pairs) {
    const paceDifferenceSPerM = movingTimeS / routeLengthM - meanPaceSPerM;
    let index = Math.floor(routeStartM / SEGMENT_LENGTH_M);
    let offsetM = routeStartM % SEGMENT_LENGTH_M;
    let remainingM = routeLengthM;
    let timing = timings[index % timings.length];
    while (timing && remainingM > 0) {
      const overlapM = Math.min(timing.lengthM - offsetM, remainingM);
      timing.durationS += overlapM * paceDifferenceSPerM;
      remainingM -= overlapM;
      offsetM = 0;
      timing = timings[++index % timings.length];
    }
  }
  return timings.map(({ durationS }) => Math.max(durationS, MIN_SEGMENT_DURATION_S));
}

/** A stop on a detour counts where the ride left the route. One before or after the route is null. */
function locateStop({ atM }: Stop, pairs: readonly StretchPair[]): number | null {
  const pair = pairs.findLast(({ rideStartM }) => rideStartM <= atM);
  if (!pair) return null;

  const fraction = (atM - pair.rideStartM) / pair.rideLengthM;
  if (fraction > 1 && pair === pairs.at(-1)) return null;
  return pair.routeStartM + Math.round(Math.min(fraction, 1) * pair.routeLengthM);
}

/** Null if `recording` does not match the route. */
export function* computeReplayPace(
  geometry: RouteGeometry,
  segments: readonly Segment[],
  recording: Recording,
): IncrementalTask<ReplayPace | null> {
  const pairs = yield* matchRecording(yield* indexRoute(geometry), recording);
  if (!pairs) return null;

  const stops: Stop[] = [];
  for (const stop of recording.stops) {
    yield;
    const atM = locateStop(stop, pairs);
    if (atM === null) continue;
    stops.push({ ...stop, atM: atM > geometry.distanceM ? atM - geometry.distanceM : atM });
  }
  const meanPaceSPerM = recording.movingTimeS / recording.distanceM;
  return {
    segmentDurationsS: computeSegmentDurations(segments, pairs, meanPaceSPerM),
    stops: sortBy(stops, ['atM']),
  };
}
