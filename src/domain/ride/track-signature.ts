import { range, uniq } from 'es-toolkit';

import { encodeOutline } from '../library/outline';
import { computeDistanceM } from '../route/geodesy';
import { findEdgeAtDistance } from '../route/point-at-distance';
import type { Position } from '../route/route-geometry';

const CHECKPOINT_COUNT = 20;

/**
 * Evenly spaced checkpoints of a track in travel order, encoded in about 150 characters. They are
 * vertices of `line`, because those stay on the road however much the line was simplified.
 */
export function createTrackSignature(line: readonly Position[]): string {
  if (line.length === 0) return '';

  let lengthM = 0;
  const vertices = line.map((position, index) => {
    lengthM += computeDistanceM(line[index - 1] ?? position, position);
    return { position, distanceM: lengthM };
  });
  const checkpoints = range(CHECKPOINT_COUNT).map((index) => {
    const edge = findEdgeAtDistance(vertices, (lengthM * (index + 0.5)) / CHECKPOINT_COUNT);
    return (edge.fraction < 0.5 ? edge.start : edge.end).position;
  });
  return encodeOutline(uniq(checkpoints));
}
