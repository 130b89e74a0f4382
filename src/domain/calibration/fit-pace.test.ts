import { array, assert, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { runToCompletion } from '../incremental-task';
import { fitPace } from './fit-pace';
import { PROFILE_RANGES } from '../pacing/profile-ranges';
import { DEFAULT_RIDER_PROFILE } from '../pacing/rider-profile';

const gradeBins = record({
  grade: integer({ min: -25, max: 25 }).map((percent) => percent / 100),
  distanceM: integer({ min: 100, max: 50_000 }),
  movingTimeS: integer({ min: 1, max: 20_000 }),
});

test('any times give a flat speed that the profile form accepts', () => {
  assert(
    property(array(gradeBins, { minLength: 1, maxLength: 5 }), (bins) => {
      const { flatSpeedKmh } = runToCompletion(fitPace(DEFAULT_RIDER_PROFILE, [{ bins }])).pace;
      expect(flatSpeedKmh).toBeGreaterThanOrEqual(PROFILE_RANGES.flatSpeedKmh.min);
      expect(flatSpeedKmh).toBeLessThanOrEqual(PROFILE_RANGES.flatSpeedKmh.max);
    }),
    { numRuns: 25 },
  );
});
