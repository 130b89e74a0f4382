import type { IncrementalTask } from '../incremental-task';
import { computeAdvanceM, type IndexedRoute, locateOnRoute } from './indexed-route';
import type { RideSummary } from './ride-summary';
import { decodeOutline } from '../library/outline';

// Both are well under the ratio that a match needs: GPS noise lengthens a ride, a sparse route cuts
// corners, and a few checkpoints are only a sample.
const MIN_DISTANCE_RATIO = 0.65;
const MIN_CHECKPOINT_RATIO = 0.5;

type TrackSummary = Pick<RideSummary, 'distanceM' | 'signature'>;

function isAhead(route: IndexedRoute, fromM: number, toM: number) {
  const advanceM = computeAdvanceM(route, fromM, toM);
  return route.isLoop ? advanceM <= route.distanceM / 2 : advanceM >= 0;
}

function isCandidate(route: IndexedRoute, { distanceM, signature }: TrackSummary): boolean {
  const distanceRatio = Math.min(distanceM, route.distanceM) / Math.max(distanceM, route.distanceM);
  if (distanceRatio < MIN_DISTANCE_RATIO) return false;

  const checkpoints = decodeOutline(signature).map((position) => locateOnRoute(route, position));
  const orderedCheckpoints = checkpoints.filter((distancesM, index) => {
    const previousDistancesM = checkpoints[index - 1] ?? [];
    if (previousDistancesM.length === 0) return distancesM.length > 0;
    return distancesM.some((toM) => previousDistancesM.some((fromM) => isAhead(route, fromM, toM)));
  });
  return orderedCheckpoints.length / checkpoints.length >= MIN_CHECKPOINT_RATIO;
}

/** The tracks that may match `route`. This lenient test rules most out without reading them. */
export function* selectCandidates<Track extends TrackSummary>(
  route: IndexedRoute,
  tracks: readonly Track[],
): IncrementalTask<Track[]> {
  const candidates: Track[] = [];
  for (const track of tracks) {
    if (isCandidate(route, track)) candidates.push(track);
    yield;
  }
  return candidates;
}
