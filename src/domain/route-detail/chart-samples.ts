import { chunk, meanBy } from 'es-toolkit';

import type { ValueRange } from '../forecast/read-weather';
import type { IncrementalTask } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';
import type { RoutePoint } from '../route/route-geometry';
import { measureStretchWind } from '../verdict/stretch-wind';
import { EVENT_WIND_SEGMENT_COUNT } from '../verdict/timetable';
import type { StretchWind, RideEvaluation } from '../verdict/verdict';

/** About one sample for every 4 pt of a phone's width. */
const TARGET_SAMPLE_COUNT = 80;

/**
 * One stretch of a ride, at the position and time of its middle segment. Wind is the stretch's mean;
 * gust and rain are its peaks, which a mean would hide.
 */
export interface ChartSample extends RoutePoint {
  time: number;
  wind: StretchWind;
  tailwindRangeMs: ValueRange | null;
  gustMs: number;
  tempC: number;
  precipMmPerH: number;
}

function computeMeanRange(stretch: SegmentConditions[]): ValueRange | null {
  const ranges = stretch.map((entry) => entry.tailwindRangeMs).filter((range) => range !== null);
  if (ranges.length < stretch.length) return null;
  return { low: meanBy(ranges, ({ low }) => low), high: meanBy(ranges, ({ high }) => high) };
}

function summarizeStretch(stretch: SegmentConditions[], windStretch = stretch): ChartSample {
  const middle = stretch[Math.floor(stretch.length / 2)];
  if (!middle) throw new RangeError('stretch must not be empty.');
  const { lat, lon, elevationM, startDistanceM } = middle.segment;
  return {
    lat,
    lon,
    elevationM,
    distanceM: startDistanceM,
    time: middle.arrivalAt,
    wind: measureStretchWind(windStretch),
    tailwindRangeMs: computeMeanRange(windStretch),
    gustMs: Math.max(...stretch.map(({ gustMs }) => gustMs)),
    tempC: middle.tempC,
    precipMmPerH: Math.max(...stretch.map(({ precipMmPerH }) => precipMmPerH)),
  };
}

/** No stretch spans a stop, because the weather on its two sides can be hours apart. */
function listInnerStretches({ conditions, stops }: RideEvaluation): SegmentConditions[][] {
  const stretchLength = Math.ceil(conditions.length / TARGET_SAMPLE_COUNT);
  const legStartIndexes = [1, ...stops.map(({ segmentIndex }) => segmentIndex)];
  return legStartIndexes.flatMap((startIndex, legIndex) =>
    chunk(conditions.slice(startIndex, legStartIndexes[legIndex + 1] ?? -1), stretchLength),
  );
}

/** The first and last samples are the timetable's start and finish. */
export function* buildChartSamples(evaluation: RideEvaluation): IncrementalTask<ChartSample[]> {
  const { conditions, verdict } = evaluation;
  const samples = [
    summarizeStretch(conditions.slice(0, 1), conditions.slice(0, EVENT_WIND_SEGMENT_COUNT)),
  ];
  for (const stretch of listInnerStretches(evaluation)) {
    samples.push(summarizeStretch(stretch));
    yield;
  }
  const finish = summarizeStretch(
    conditions.slice(-1),
    conditions.slice(-EVENT_WIND_SEGMENT_COUNT),
  );
  return [...samples, { ...finish, distanceM: verdict.distanceM, time: verdict.finishAt }];
}
