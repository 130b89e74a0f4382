import type { PowerBalance } from './pace-model';
import type { PlannedStop } from './planned-stop';
import type { RiderProfile } from './rider-profile';
import type { LocationForecast, RouteForecast } from '../forecast/route-forecast';
import type { ReplayPace } from '../ride/replay-pace';
import type { RouteGeometry, Segment } from '../route/route-geometry';

/** Everything that a passage plan depends on, except its start. */
export interface PassageInputs {
  /** In the saved direction. */
  geometry: RouteGeometry;
  isReversed: boolean;
  forecast: RouteForecast | null;
  profile: RiderProfile;
  /** Matched to the direction ridden. Null selects the physics pace. */
  replayPace: ReplayPace | null;
  plannedStops: PlannedStop[];
}

export interface PreparedSegment {
  segment: Segment;
  /** The unit vector of the segment's bearing. */
  headingNorth: number;
  headingEast: number;
  balance: PowerBalance;
  stillAirSpeedMs: number;
  replayDurationS: number | null;
  tempCorrectionC: number;
}

export interface PreparedStop {
  atM: number;
  /** The segment that follows the stop. Never the first, so another precedes it. */
  segmentIndex: number;
  /** Null for a stop of the replayed ride. */
  plannedStopId: string | null;
  departure: PlannedStop['departure'];
}

/** Consecutive segments that read one forecast location, with no stop between them. */
export interface RouteSection {
  /** Taken before the first segment. */
  stops: PreparedStop[];
  forecast: LocationForecast | null;
  segments: PreparedSegment[];
}

/** The part of the calculation that every start shares, in the direction ridden. */
export interface PreparedRoute {
  geometry: RouteGeometry;
  segments: Segment[];
  /** The first segment of the way back. */
  turnSegmentIndex: number;
  isReversed: boolean;
  pacing: 'physics' | 'replay';
  sections: RouteSection[];
}
