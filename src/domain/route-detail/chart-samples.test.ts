import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';

import { buildChartSamples } from './chart-samples';
import { runToCompletion } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';

/** 27 km, with `changes` applied to one of its 270 segments. */
function buildSamples(changes: Partial<SegmentConditions> = {}) {
  const conditions = evaluateScenario().conditions.map((entry, index) =>
    index === 101 ? { ...entry, ...changes } : entry,
  );
  return runToCompletion(buildChartSamples(conditions));
}

test('spans the first to the last segment', () => {
  const samples = buildSamples();

  expect([samples[0]?.distanceM, samples.at(-1)?.distanceM]).toEqual([0, 26_900]);
});

test('keeps the peak gust and rain of a single segment', () => {
  const peaks = { gustMs: 20, precipMmPerH: 6 };

  expect(buildSamples(peaks)).toContainEqual(expect.objectContaining(peaks));
});

test('has no likely range where a segment lacks the ensemble', () => {
  const samples = buildSamples({ tailwindRangeMs: null });

  expect(samples.filter(({ tailwindRangeMs }) => tailwindRangeMs === null)).toHaveLength(1);
});
