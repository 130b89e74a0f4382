import { measureStretchWind } from './stretch-wind';
import type { StretchWind, RideEvaluation } from './verdict';
import type { PassageStop } from '../pacing/passage-plan';
import type { SegmentConditions } from '../pacing/segment-conditions';

/** One segment can be a driveway or a car park, whose heading says nothing about the road. */
export const EVENT_WIND_SEGMENT_COUNT = 10;

export interface TimetableEvent {
  time: number;
  /** Those of the segment on which the rider arrives or leaves. */
  conditions: SegmentConditions;
  /** Over the kilometre before an arrival or after a departure. */
  wind: StretchWind;
}

export interface TimetableRow {
  kind: 'start' | 'stop' | 'finish';
  atM: number;
  /** Null at the start. */
  arrival: TimetableEvent | null;
  /** Null at the finish. */
  departure: TimetableEvent | null;
  stop: PassageStop | null;
}

function createEvent(time: number, stretch: SegmentConditions[], conditions?: SegmentConditions) {
  return conditions ? { time, conditions, wind: measureStretchWind(stretch) } : null;
}

/** `index` is that of the segment after the arrival. */
function createArrival(time: number, rideConditions: SegmentConditions[], index: number) {
  const stretch = rideConditions.slice(Math.max(0, index - EVENT_WIND_SEGMENT_COUNT), index);
  return createEvent(time, stretch, stretch.at(-1));
}

function createDeparture(time: number, rideConditions: SegmentConditions[], index: number) {
  const stretch = rideConditions.slice(index, index + EVENT_WIND_SEGMENT_COUNT);
  return createEvent(time, stretch, stretch[0]);
}

export function buildTimetable({ verdict, conditions, stops }: RideEvaluation): TimetableRow[] {
  const departure = createDeparture(verdict.startAt, conditions, 0);
  const arrival = createArrival(verdict.finishAt, conditions, conditions.length);
  const stopRows = stops.map<TimetableRow>((stop) => ({
    kind: 'stop',
    atM: stop.atM,
    arrival: createArrival(stop.arrivalAt, conditions, stop.segmentIndex),
    departure: createDeparture(stop.departureAt, conditions, stop.segmentIndex),
    stop,
  }));
  return [
    { kind: 'start', atM: 0, arrival: null, departure, stop: null },
    ...stopRows,
    { kind: 'finish', atM: verdict.distanceM, arrival, departure: null, stop: null },
  ];
}
