export interface Position {
  lat: number;
  lon: number;
}

/** A positioned point as a file or a platform gives it. */
export interface TrackPoint extends Position {
  elevationM: number | null;
  /** Epoch milliseconds. */
  time: number | null;
}

export interface MeasuredPosition extends Position {
  /** Distance from the start, measured along the track before simplification. */
  distanceM: number;
}

export interface RoutePoint extends MeasuredPosition {
  /** Null at every point of a route without elevation, and at none otherwise. */
  elevationM: number | null;
}

export type RouteShape = 'oneway' | 'outback' | 'loop';

export interface RouteGeometry {
  /** At least two, in strictly ascending order of `distanceM`. */
  points: RoutePoint[];
  distanceM: number;
  ascentM: number | null;
  loop: RouteShape;
  /** Index in `points` that divides out from back, or the first half from the second. */
  turnIndex: number;
  /** IANA time zone of the first point. */
  timeZone: string;
}

/** 100 m of a route; the last segment can be shorter. Its position is that of its start. */
export interface Segment extends Position {
  startDistanceM: number;
  lengthM: number;
  bearingDeg: number;
  /** Rise over run: 0.05 is a 5% climb. 0 on a route without elevation. */
  grade: number;
  elevationM: number | null;
}
