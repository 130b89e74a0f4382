import { sumBy } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { alignStretches } from './align-stretches';
import { computeAdvanceM, type IndexedRoute } from './indexed-route';
import { pairStretches, type StretchPair } from './pair-stretches';
import type { Recording } from './recording';

export const MIN_MATCH_RATIO = 0.8;
/** Each entry costs one alignment, so this limit keeps the total time linear. */
const MAX_LOOP_ENTRY_COUNT = 10;

/** The route distances at which the ride joins a loop early enough to still match it. */
function listLoopEntries(route: IndexedRoute, pairsByStretch: readonly StretchPair[][]): number[] {
  const isContinuation = (previous: StretchPair, pair: StretchPair) =>
    computeAdvanceM(route, previous.routeStartM, pair.routeStartM) === previous.routeLengthM;

  const lastIndex = (1 - MIN_MATCH_RATIO) * pairsByStretch.length;
  const entriesM: number[] = [];
  for (const [index, pairs] of pairsByStretch.entries()) {
    if (index > lastIndex || entriesM.length >= MAX_LOOP_ENTRY_COUNT) break;
    const previousPairs = pairsByStretch[index - 1] ?? [];
    const isEntry = (pair: StretchPair) =>
      !previousPairs.some((previous) => isContinuation(previous, pair));
    if (pairs.every(isEntry)) entriesM.push(...pairs.map((pair) => pair.routeStartM));
  }
  return entriesM.slice(0, MAX_LOOP_ENTRY_COUNT);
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
  }
  const rideRatio = longest.length / pairsByStretch.length;
  const routeRatio = sumBy(longest, (pair) => pair.routeLengthM) / route.distanceM;
  return Math.min(rideRatio, routeRatio) >= MIN_MATCH_RATIO ? longest : null;
}
