import { groupBy, sumBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { computeSpeedMs, createPaceModel } from '../pacing/pace-model';
import type { RiderProfile } from '../pacing/rider-profile';
import type { Recording } from '../ride/recording';
import { computeReplayPace } from '../ride/replay-pace';
import { buildRouteGeometry } from '../route/build-route-geometry';
import { buildSegments } from '../route/segments';

const GRADE_BIN_WIDTH = 0.01;
/** Junctions set the pace of a shorter ride. */
const MIN_RIDE_DISTANCE_M = 3000;

/** The distance ridden at about one grade, and the time that it took. */
export interface GradeBin {
  grade: number;
  distanceM: number;
  movingTimeS: number;
}

export interface BinnedRide {
  bins: readonly GradeBin[];
}

export const sumDistanceM = (bins: readonly GradeBin[]) => sumBy(bins, (bin) => bin.distanceM);

export const sumMovingTimeS = (bins: readonly GradeBin[]) => sumBy(bins, (bin) => bin.movingTimeS);

export function mergeGradeBins(bins: readonly GradeBin[]): GradeBin[] {
  const groups = groupBy(bins, ({ grade }) => Math.round(grade / GRADE_BIN_WIDTH));
  return Object.values(groups).map((group) => {
    const distanceM = sumDistanceM(group);
    const grade = sumBy(group, (bin) => bin.grade * bin.distanceM) / distanceM;
    return { grade, distanceM, movingTimeS: sumMovingTimeS(group) };
  });
}

/**
 * Replays `recording` on its own track, which gives it the grades that a saved route would have.
 * Empty for a ride that is too short to learn from.
 */
export function* computeGradeBins(recording: Recording): IncrementalTask<GradeBin[]> {
  if (recording.distanceM < MIN_RIDE_DISTANCE_M) return [];

  const track = recording.samples.map(({ lat, lon, elevationM }) => ({
    lat,
    lon,
    elevationM,
    time: null,
  }));
  const geometry = yield* buildRouteGeometry(track);
  const segments = yield* buildSegments(geometry);
  const replayPace = yield* computeReplayPace(geometry, segments, recording);
  if (!replayPace) return [];

  // The samples cut corners, so their line is about 1% shorter than the ride.
  const distanceScale = recording.distanceM / geometry.distanceM;
  return mergeGradeBins(
    segments.map(({ grade, lengthM }, index) => ({
      grade: grade / distanceScale,
      distanceM: lengthM * distanceScale,
      movingTimeS: replayPace.segmentDurationsS[index] ?? 0,
    })),
  );
}

/** In still air: the wind of a past ride is unknown. */
export function predictMovingTimeS(profile: RiderProfile, bins: readonly GradeBin[]): number {
  const model = createPaceModel(profile);
  return sumBy(bins, ({ grade, distanceM }) => distanceM / computeSpeedMs(model, grade, 0));
}
