import type { IncrementalTask } from '../incremental-task';
import { buildLineIndex, findLinePassages, type LineIndex } from '../route/line-index';
import type { MeasuredPosition, Position, RouteShape } from '../route/route-geometry';

/** A route that is prepared for matching against any number of rides. */
export interface IndexedRoute {
  points: readonly MeasuredPosition[];
  lineIndex: LineIndex;
  distanceM: number;
  isLoop: boolean;
}

interface RouteLine {
  points: readonly MeasuredPosition[];
  distanceM: number;
  loop: RouteShape;
}

export function* indexRoute({ points, distanceM, loop }: RouteLine): IncrementalTask<IndexedRoute> {
  return { points, lineIndex: yield* buildLineIndex(points), distanceM, isLoop: loop === 'loop' };
}

/** The route distance of each pass near `position`, in whole metres so that sums compare exactly. */
export function locateOnRoute(route: IndexedRoute, position: Position): number[] {
  return findLinePassages(route.lineIndex, position).map(({ distanceM }) => Math.round(distanceM));
}

/** How far `toM` lies ahead of `fromM`. A loop wraps around; on other routes it can be negative. */
export function computeAdvanceM(route: IndexedRoute, fromM: number, toM: number): number {
  return route.isLoop ? (toM - fromM + route.distanceM) % route.distanceM : toM - fromM;
}
