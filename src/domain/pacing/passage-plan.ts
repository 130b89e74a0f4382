import type { PreparedSegment, PreparedStop } from './prepared-route';
import type { WeatherReading } from '../forecast/read-weather';

export interface SegmentPassage {
  prepared: PreparedSegment;
  arrivalAt: number;
  durationS: number;
  tailwindMs: number;
}

/** Consecutive segments ridden under one reading of the weather and the daylight. */
export interface WeatherSpan {
  weather: WeatherReading;
  isDark: boolean;
  durationS: number;
  passages: SegmentPassage[];
}

export interface PassageStop extends Omit<PreparedStop, 'departure'> {
  arrivalAt: number;
  departureAt: number;
  durationS: number;
  /** Whether the rider arrives after the planned clock time, and so rides straight on. */
  isDepartureMissed: boolean;
}

/** When the rider is where, and in what weather, for one start. */
export interface PassagePlan {
  startAt: number;
  finishAt: number;
  movingTimeS: number;
  distanceM: number;
  spans: WeatherSpan[];
  stops: PassageStop[];
}
