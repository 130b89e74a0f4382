import type { RideEvaluation } from './verdict';
import type { PassageStop } from '../pacing/passage-plan';
import type { SegmentConditions } from '../pacing/segment-conditions';

export interface TimetableEvent {
  time: number;
  /** Those of the segment on which the rider arrives or leaves. */
  conditions: SegmentConditions;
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

function createEvent(time: number, conditions?: SegmentConditions): TimetableEvent | null {
  return conditions ? { time, conditions } : null;
}

export function buildTimetable({ verdict, conditions, stops }: RideEvaluation): TimetableRow[] {
  const departure = createEvent(verdict.startAt, conditions[0]);
  const arrival = createEvent(verdict.finishAt, conditions.at(-1));
  const stopRows = stops.map<TimetableRow>((stop) => ({
    kind: 'stop',
    atM: stop.atM,
    arrival: createEvent(stop.arrivalAt, conditions[stop.segmentIndex - 1]),
    departure: createEvent(stop.departureAt, conditions[stop.segmentIndex]),
    stop,
  }));
  return [
    { kind: 'start', atM: 0, arrival: null, departure, stop: null },
    ...stopRows,
    { kind: 'finish', atM: verdict.distanceM, arrival, departure: null, stop: null },
  ];
}
