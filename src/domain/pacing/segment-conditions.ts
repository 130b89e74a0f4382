import type { PassagePlan, SegmentPassage, WeatherSpan } from './passage-plan';
import type { ValueRange, Weather } from '../forecast/read-weather';
import { RIDER_HEIGHT_FACTOR } from '../forecast/wind';
import type { IncrementalTask } from '../incremental-task';
import { RADIANS_PER_DEGREE } from '../route/geodesy';
import type { Segment } from '../route/route-geometry';

/** What the rider meets on one segment. Temperatures are those at the segment's elevation. */
export interface SegmentConditions extends Weather {
  segment: Segment;
  /** When the rider enters the segment, after any stop before it. */
  arrivalAt: number;
  /** Moving time. */
  durationS: number;
  /** At rider height. Negative for a headwind. */
  tailwindMs: number;
  /** At rider height. Positive from the rider's right. */
  crosswindMs: number;
  isDark: boolean;
  /** The ensemble's P10 to P90 of `windMs`, `tailwindMs` and `tempC`. */
  windRangeMs: ValueRange | null;
  tailwindRangeMs: ValueRange | null;
  tempRangeC: ValueRange | null;
}

function scaleRange({ low, high }: ValueRange, factor: number): ValueRange {
  return factor < 0
    ? { low: high * factor, high: low * factor }
    : { low: low * factor, high: high * factor };
}

function shiftRange({ low, high }: ValueRange, offset: number): ValueRange {
  return { low: low + offset, high: high + offset };
}

function buildConditions(
  { weather, isDark }: WeatherSpan,
  { prepared, arrivalAt, durationS, tailwindMs }: SegmentPassage,
): SegmentConditions {
  const { segment, tempCorrectionC } = prepared;
  const { windMs, windFromDeg, ensembleWindMs, ensembleTempC } = weather;
  const windAngleRad = (windFromDeg - segment.bearingDeg) * RADIANS_PER_DEGREE;
  const windRangeMs = ensembleWindMs && scaleRange(ensembleWindMs, RIDER_HEIGHT_FACTOR);
  return {
    segment,
    arrivalAt,
    durationS,
    windMs,
    windFromDeg,
    tailwindMs,
    crosswindMs: windMs * Math.sin(windAngleRad),
    gustMs: weather.gustMs,
    tempC: weather.tempC + tempCorrectionC,
    apparentC: weather.apparentC + tempCorrectionC,
    precipMmPerH: weather.precipMmPerH,
    precipProb: weather.precipProb,
    thunder: weather.thunder,
    model: weather.model,
    isDark,
    windRangeMs,
    tailwindRangeMs: windRangeMs && scaleRange(windRangeMs, -Math.cos(windAngleRad)),
    tempRangeC: ensembleTempC && shiftRange(ensembleTempC, tempCorrectionC),
  };
}

/** Flattens a plan for the screens. Scoring reads the spans, which is several times as fast. */
export function* listSegmentConditions(plan: PassagePlan): IncrementalTask<SegmentConditions[]> {
  const conditions: SegmentConditions[] = [];
  for (const span of plan.spans) {
    for (const passage of span.passages) conditions.push(buildConditions(span, passage));
    yield;
  }
  return conditions;
}
