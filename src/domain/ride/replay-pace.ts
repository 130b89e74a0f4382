import type { Stop } from './recording';

/** A recording's timing, mapped onto the segments of a route. */
export interface ReplayPace {
  /** Moving time of each route segment, by segment index. */
  segmentDurationsS: number[];
  /** The recorded stops in ascending order of `atM`, which is a route distance. */
  stops: Stop[];
}
