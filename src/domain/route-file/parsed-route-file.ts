import type { TrackPoint } from '../route/route-geometry';

export interface ParsedRouteFile {
  name: string | null;
  /** The points that have a valid position, with all tracks merged in order. */
  points: TrackPoint[];
  /** The file says that it is a plan, so any times in it are generated. */
  isCourse: boolean;
  /** The file ends early or is damaged, and `points` holds what came before that. */
  isIncomplete: boolean;
}
