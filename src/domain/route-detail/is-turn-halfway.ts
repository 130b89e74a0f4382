import type { Route } from '../library/route';

const MAX_OFFSET_RATIO = 0.03;

/** True for a one-way route's midpoint. One that doubles back has a real turn, like a closed route. */
export function isTurnHalfway(
  { loop, distanceM }: Pick<Route, 'loop' | 'distanceM'>,
  turnM: number,
): boolean {
  return loop === 'oneway' && Math.abs(turnM / distanceM - 0.5) <= MAX_OFFSET_RATIO;
}
