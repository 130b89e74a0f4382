import { getExtent } from './ride-extent';
import type { CrosswindStretch } from './verdict';
import type { SegmentConditions } from '../pacing/segment-conditions';
import { KMH_PER_MS } from '../units/speed';

const STRONG_CROSSWIND_MS = 20 / KMH_PER_MS;
/** A bend does not end a stretch, and one corner does not make one. */
const MAX_GAP_M = 500;
const MIN_EXPOSED_M = 500;

interface ExposedRun {
  first: SegmentConditions;
  last: SegmentConditions;
  /** Positive from the right. */
  peakCrosswindMs: number;
  maxGustMs: number;
  exposedM: number;
}

function isStrongCrosswind({ crosswindMs }: SegmentConditions): boolean {
  return Math.abs(crosswindMs) >= STRONG_CROSSWIND_MS;
}

function isWithinGap({ segment: previous }: SegmentConditions, { segment }: SegmentConditions) {
  return segment.startDistanceM - previous.startDistanceM - previous.lengthM <= MAX_GAP_M;
}

function listExposedRuns(conditions: SegmentConditions[]): ExposedRun[] {
  const runs: ExposedRun[] = [];
  for (const entry of conditions.filter(isStrongCrosswind)) {
    let run = runs.at(-1);
    if (!run || !isWithinGap(run.last, entry)) {
      run = { first: entry, last: entry, peakCrosswindMs: 0, maxGustMs: 0, exposedM: 0 };
      runs.push(run);
    }
    run.last = entry;
    run.exposedM += entry.segment.lengthM;
    run.maxGustMs = Math.max(run.maxGustMs, entry.gustMs);
    if (Math.abs(entry.crosswindMs) > Math.abs(run.peakCrosswindMs)) {
      run.peakCrosswindMs = entry.crosswindMs;
    }
  }
  return runs;
}

export function listCrosswindStretches(conditions: SegmentConditions[]): CrosswindStretch[] {
  return listExposedRuns(conditions)
    .filter(({ exposedM }) => exposedM >= MIN_EXPOSED_M)
    .map(({ first, last, peakCrosswindMs, maxGustMs }) => ({
      ...getExtent(first, last),
      maxCrosswindMs: Math.abs(peakCrosswindMs),
      maxGustMs,
      side: peakCrosswindMs > 0 ? 'right' : 'left',
    }));
}
