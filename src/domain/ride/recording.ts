import type { Position } from '../route/route-geometry';

export interface RecordingSample extends Position {
  /** Seconds since the first sample, never decreasing. */
  elapsedS: number;
  elevationM: number | null;
}

export interface Stop {
  atM: number;
  durationS: number;
}

/** The timed track of a ride that really happened. */
export interface Recording {
  startedAt: number;
  samples: RecordingSample[];
  stops: Stop[];
}
