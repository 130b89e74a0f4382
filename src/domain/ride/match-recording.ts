import { sumBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { alignStretches } from './align-stretches';
import { computeAdvanceM, type IndexedRoute } from './indexed-route';
import { pairStretches, type StretchPair } from './pair-stretches';
import type { Recording } from './recording';

export const MIN_MATCH_RATIO = 0.8;
/** No other entry into a loop can improve much on an alignment that covers this much of the ride. */
const COMPLETE_MATCH_RATIO = 0.98;
/** Each entry costs one alignment, so this limit keeps the total time linear. */
const MAX_LOOP_ENTRY_COUNT = 10;

/** Whether any of `pairs` starts at the route distance where one of `previousPairs` ends. */
function isContinuation(route: IndexedRoute, previousPairs: StretchPair[], pairs: StretchPair[]) {
  return previousPairs.some(({ routeStartM, routeLengthM }) =>
    pairs.some((pair) => computeAdvanceM(route, routeStartM, pair.routeStartM) === routeLengthM),
  );
}

/** The route distances at which the ride joins a loop early enough to still match it. */
function listLoopEntries(route: IndexedRoute, pairsByStretch: readonly StretchPair[][]): number[] {
  return pairsByStretch
    .slice(0, Math.ceil((1 - MIN_MATCH_RATIO) * pairsByStretch.length))
    .filter((pairs, index) => !isContinuation(route, pairsByStretch[index - 1] ?? [], pairs))
    .flat()
    .slice(0, MAX_LOOP_ENTRY_COUNT)
    .map((pair) => pair.routeStartM);
}

/**
 * The stretches of the ride and the route that pair up, in ride order. Null unless they make up
 * `MIN_MATCH_RATIO` of both.
 */
export function* matchRecording(
  route: IndexedRoute,
  recording: Recording,
): IncrementalTask<StretchPair[] | null> {
  const pairsByStretch = yield* pairStretches(route, recording);
  let longest: StretchPair[] = [];
  for (const originM of route.isLoop ? listLoopEntries(route, pairsByStretch) : [0]) {
    const alignment = yield* alignStretches(route, pairsByStretch, originM);
    if (alignment.length > longest.length) longest = alignment;
    if (longest.length >= COMPLETE_MATCH_RATIO * pairsByStretch.length) break;
  }
  const rideRatio = longest.length / pairsByStretch.length;
  const routeRatio = sumBy(longest, (pair) => pair.routeLengthM) / route.distanceM;
  return Math.min(rideRatio, routeRatio) >= MIN_MATCH_RATIO ? longest : null;
}
