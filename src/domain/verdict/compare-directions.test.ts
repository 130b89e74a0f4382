import { describe, expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { createPassageInputs, evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { compareDirections, prepareOppositeDirection } from './compare-directions';
import { runToCompletion } from '../incremental-task';

describe('prepareOppositeDirection', () => {
  const inputs = createPassageInputs({ geometry: generateGeometry({ shape: 'loop' }) });

  test.each([true, false])('inverts an isReversed of %s on a loop', (isReversed) => {
    const opposite = runToCompletion(prepareOppositeDirection({ ...inputs, isReversed }));
    expect(opposite?.isReversed).toBe(!isReversed);
  });

  test.each(['oneway', 'outback'] as const)('gives nothing for the shape %s', (shape) => {
    const geometry = generateGeometry({ shape });
    expect(runToCompletion(prepareOppositeDirection({ ...inputs, geometry }))).toBeNull();
  });

  test('gives nothing for a replay', () => {
    const replayPace = { segmentDurationsS: [], stops: [] };
    expect(runToCompletion(prepareOppositeDirection({ ...inputs, replayPace }))).toBeNull();
  });
});

describe('compareDirections', () => {
  const calm = { ...evaluateScenario().verdict, score: 80 };
  const stormy = { ...evaluateScenario({ weather: { thunder: true } }).verdict, score: 95 };
  const headwindHome = { ...calm, finalTailwindMs: -3 };
  const tailwindHome = { ...calm, finalTailwindMs: 3 };

  test('recommends a direction that scores 3 points more', () => {
    expect(compareDirections(calm, { ...calm, score: 83 })).toEqual({
      reason: 'higher-score',
      score: 83,
      scoreGain: 3,
    });
  });

  test('ignores a gain of 2 points', () => {
    expect(compareDirections(calm, { ...calm, score: 82 })).toBeNull();
  });

  test('recommends a tailwind home at a similar score', () => {
    expect(compareDirections(headwindHome, tailwindHome)?.reason).toBe('tailwind-home');
  });

  test('in a steady north-west wind, recommends finishing a square southwards, not westwards', () => {
    const geometry = createPolygonGeometry([0, 0], [0, 5000], [5000, 5000], [5000, 0], [0, 0]);
    const scenario = { geometry, weather: { windMs: 5, windDirDeg: 315 } };
    const clockwise = evaluateScenario(scenario).verdict;
    const anticlockwise = evaluateScenario({ ...scenario, isReversed: true }).verdict;

    expect(compareDirections(clockwise, anticlockwise)?.reason).toBe('tailwind-home');
    expect(compareDirections(anticlockwise, clockwise)).toBeNull();
  });

  test.each([
    ['gains under 1.5 m/s', 0, 1.4],
    ['is only stronger', 1.5, 4],
  ])('ignores a tailwind home that %s', (_, currentMs, oppositeMs) => {
    const current = { ...calm, finalTailwindMs: currentMs };
    expect(compareDirections(current, { ...calm, finalTailwindMs: oppositeMs })).toBeNull();
  });

  test('does not recommend a tailwind home at a clearly lower score', () => {
    expect(compareDirections(headwindHome, { ...tailwindHome, score: 77 })).toBeNull();
  });

  test('recommends a direction that avoids a flag, whatever its score', () => {
    expect(compareDirections(stormy, calm)).toMatchObject({ flag: 'thunder' });
  });

  test('never recommends a direction that adds a flag', () => {
    expect(compareDirections(calm, stormy)).toBeNull();
  });

  test('compares scores when both directions have the same flag', () => {
    expect(compareDirections({ ...stormy, score: 80 }, stormy)?.reason).toBe('higher-score');
  });

  test('never recommends a direction that misses a planned departure', () => {
    expect(compareDirections(calm, { ...calm, score: 95, isDepartureMissed: true })).toBeNull();
  });
});
