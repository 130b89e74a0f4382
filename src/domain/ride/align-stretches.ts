import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

import type { IncrementalTask } from '../incremental-task';
import { computeAdvanceM, type IndexedRoute } from './indexed-route';
import type { StretchPair } from './pair-stretches';

const STRETCHES_PER_STEP = 25;

interface ChainNode {
  pair: StretchPair;
  previous: ChainNode | undefined;
  /** The node's index in its chain. */
  index: number;
  /** Where the chain ends, as a route distance from the origin. */
  endM: number;
}

/**
 * The longest chain of pairs that runs forward along both the ride and the route, from `originM`
 * for at most one route length, and uses no stretch twice. This is the Hunt-Szymanski algorithm
 * for the longest common subsequence.
 */
export function* alignStretches(
  route: IndexedRoute,
  pairsByStretch: readonly StretchPair[][],
  originM: number,
): IncrementalTask<StretchPair[]> {
  // At index n: of all chains of n + 1 pairs, the one that ends first.
  const chains: ChainNode[] = [];
  const chainEndsM: number[] = [];

  function extendChain(pair: StretchPair): ChainNode {
    const startM = computeAdvanceM(route, originM, pair.routeStartM);
    const index = sortedLastIndex(chainEndsM, startM);
    return { pair, previous: chains[index - 1], index, endM: startM + pair.routeLengthM };
  }

  let visitedCount = 0;
  for (const pairs of pairsByStretch) {
    if (++visitedCount % STRETCHES_PER_STEP === 0) yield;
    // All nodes are created before any is stored, so that no chain has two pairs of one stretch.
    for (const node of pairs.map(extendChain)) {
      if (node.endM >= (chainEndsM[node.index] ?? route.distanceM + 1)) continue;
      chains[node.index] = node;
      chainEndsM[node.index] = node.endM;
    }
  }

  const alignment: StretchPair[] = [];
  for (let node = chains.at(-1); node; node = node.previous) alignment.push(node.pair);
  return alignment.toReversed();
}
