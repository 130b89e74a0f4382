import { millisecondsInSecond } from 'date-fns/constants';

import type { RideExtent } from './verdict';
import type { SegmentConditions } from '../pacing/segment-conditions';

export function getExtent(first: SegmentConditions, last: SegmentConditions): RideExtent {
  return {
    fromM: first.segment.startDistanceM,
    toM: last.segment.startDistanceM + last.segment.lengthM,
    fromAt: first.arrivalAt,
    toAt: last.arrivalAt + last.durationS * millisecondsInSecond,
  };
}

/** From the first to the last segment that satisfies `predicate`. Null if none does. */
export function findExtent(
  conditions: SegmentConditions[],
  predicate: (entry: SegmentConditions) => boolean,
): RideExtent | null {
  const first = conditions.find(predicate);
  const last = first && conditions.findLast(predicate);
  return first && last ? getExtent(first, last) : null;
}
