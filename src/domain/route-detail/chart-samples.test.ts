import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { evaluateScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { computeScenarioDetail } from '@dev/fixtures/route-detail';
import { generateGeometry } from '@dev/fixtures/tracks';

import { buildChartSamples } from './chart-samples';
import { runToCompletion } from '../incremental-task';
import type { SegmentConditions } from '../pacing/segment-conditions';

/** 27 km, with `changes` applied to one of its 270 segments. */
function buildSamples(changes: Partial<SegmentConditions> = {}) {
  const evaluation = evaluateScenario();
  const conditions = evaluation.conditions.map((entry, index) =>
    index === 101 ? { ...entry, ...changes } : entry,
  );
  return runToCompletion(buildChartSamples({ ...evaluation, conditions }));
}

test('spans the whole route', () => {
  const samples = buildSamples();

  expect([samples[0]?.distanceM, samples.at(-1)?.distanceM]).toEqual([0, 27_000]);
});

test('starts and finishes with the time and wind of the timetable', () => {
  const { chartSamples, timetable } = computeScenarioDetail({
    geometry: generateGeometry({ shape: 'loop' }),
    weather: { windMs: 6 },
  });
  const events = [timetable[0]?.departure, timetable.at(-1)?.arrival];

  expect([chartSamples[0], chartSamples.at(-1)]).toMatchObject(
    events.map((event) => ({ time: event?.time, wind: event?.wind })),
  );
});

test('keeps the peak gust and rain of a single segment', () => {
  const peaks = { gustMs: 20, precipMmPerH: 6 };

  expect(buildSamples(peaks)).toContainEqual(expect.objectContaining(peaks));
});

test('rain that starts during a stop does not show before it', () => {
  const { chartSamples } = computeScenarioDetail({
    weather: (_, time) => ({ precipMm: time < SUMMER_MORNING + millisecondsInHour ? 0 : 2 }),
    plannedStops: [
      {
        id: '0',
        location: { kind: 'distance', distanceM: 10_400 },
        departure: { kind: 'duration', durationS: 3600 },
      },
    ],
  });

  const firstWetSample = chartSamples.find(({ precipMmPerH }) => precipMmPerH > 0);

  expect(firstWetSample?.distanceM).toBeGreaterThanOrEqual(10_400);
});

test('has no likely range where a segment lacks the ensemble', () => {
  const samples = buildSamples({ tailwindRangeMs: null });

  expect(samples.filter(({ tailwindRangeMs }) => tailwindRangeMs === null)).toHaveLength(1);
});
