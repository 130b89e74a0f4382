export interface PlannedStop {
  id: string;
  /** A distance is measured in the route's saved direction. */
  location: { kind: 'distance'; distanceM: number } | { kind: 'turn' };
  /** `minuteOfDay` is a clock time in the route's time zone. */
  departure: { kind: 'duration'; durationS: number } | { kind: 'clock-time'; minuteOfDay: number };
}
