import { chunk, meanBy } from 'es-toolkit';

import type { ValueRange } from '../forecast/read-weather';
import type { IncrementalTask } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';
import type { RoutePoint } from '../route/route-geometry';
import { measureHalfWind } from '../verdict/half-wind';
import type { HalfWind } from '../verdict/verdict';

/** About one sample for every 4 pt of a phone's width. */
const MAX_SAMPLE_COUNT = 80;

/**
 * One stretch of a ride, at the position and time of its middle segment. Wind is the stretch's mean;
 * gust and rain are its peaks, which a mean would hide.
 */
export interface ChartSample extends RoutePoint {
  time: number;
  wind: HalfWind;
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

function summarizeStretch(stretch: SegmentConditions[]): ChartSample {
  const middle = stretch[Math.floor(stretch.length / 2)];
  if (!middle) throw new RangeError('stretch must not be empty.');
  const { lat, lon, elevationM, startDistanceM } = middle.segment;
  return {
    lat,
    lon,
    elevationM,
    distanceM: startDistanceM,
    time: middle.arrivalAt,
    wind: measureHalfWind(stretch),
    tailwindRangeMs: computeMeanRange(stretch),
    gustMs: Math.max(...stretch.map(({ gustMs }) => gustMs)),
    tempC: middle.tempC,
    precipMmPerH: Math.max(...stretch.map(({ precipMmPerH }) => precipMmPerH)),
  };
}

/** The first and last segments are samples of their own, so the chart spans start to finish. */
export function* buildChartSamples(
  conditions: SegmentConditions[],
): IncrementalTask<ChartSample[]> {
  const stretches = [
    conditions.slice(0, 1),
    ...chunk(conditions.slice(1, -1), Math.ceil(conditions.length / MAX_SAMPLE_COUNT)),
    conditions.slice(-1),
  ];
  const samples: ChartSample[] = [];
  for (const stretch of stretches) {
    samples.push(summarizeStretch(stretch));
    yield;
  }
  return samples;
}
