import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPassageInputs, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { rideScenarioArbitrary } from '@dev/fixtures/ride-scenario-arbitrary';
import { computeScenarioDetail } from '@dev/fixtures/route-detail';

import { computeRouteDetail, prepareRouteDetail } from './compute-route-detail';
import { runToCompletion } from '../incremental-task';

test('every number is finite for any ride', () => {
  fc.assert(
    fc.property(rideScenarioArbitrary, (scenario) => {
      const text = JSON.stringify(computeScenarioDetail(scenario), (_, value) =>
        typeof value === 'number' ? String(value) : value,
      );
      expect(text).not.toMatch(/NaN|Infinity/);
    }),
  );
});

test('is null for a start beyond the forecast', () => {
  const prepared = runToCompletion(prepareRouteDetail(createPassageInputs()));

  expect(
    runToCompletion(computeRouteDetail(prepared, SUMMER_MORNING + 30 * millisecondsInDay)),
  ).toBeNull();
});
