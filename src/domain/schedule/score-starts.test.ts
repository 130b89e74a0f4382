import { compact } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { prepareScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { rideScenarioArbitrary } from '@dev/fixtures/ride-scenario-arbitrary';

import { selectBestRide, selectChips } from './best-start';
import { DEFAULT_RIDING_HOURS } from './riding-hours';
import { scoreStarts } from './score-starts';
import { listWeekDays } from './week-starts';
import { runToCompletion } from '../incremental-task';
import { evaluateStart } from '../verdict/evaluate-start';

const STARTS = [SUMMER_MORNING, Date.parse('2027-08-01')];

test('gives null for a start that the forecast does not cover', () => {
  const summaries = runToCompletion(scoreStarts(prepareScenario(), STARTS));
  expect(summaries).toMatchObject([{ score: 100 }, null]);
});

test('yields after each start', () => {
  expect([...scoreStarts(prepareScenario(), STARTS)]).toHaveLength(2);
});

test('chip, heatmap cell, best ride and verdict agree for the same route and start', () => {
  fc.assert(
    fc.property(rideScenarioArbitrary, (scenario) => {
      const { timeZone, distanceM } = scenario.geometry;
      const criteria = { now: scenario.startAt, ridingHours: DEFAULT_RIDING_HOURS };
      const listRoute = prepareScenario(scenario);
      const heatmap = listWeekDays(criteria.now, timeZone).map(({ starts }) =>
        compact(runToCompletion(scoreStarts(listRoute, starts))),
      );
      const scoredRoute = { distanceM, timeZone, summaries: heatmap.flat() };
      const bestRide = selectBestRide([scoredRoute], criteria);
      const chips = selectChips(scoredRoute, criteria);
      expect(chips).not.toEqual([]);

      const detailRoute = prepareScenario(scenario);
      const shown = [...heatmap[1], ...chips, bestRide.kind === 'found' && bestRide.summary];
      for (const { flags, ...summary } of compact(shown)) {
        expect(runToCompletion(evaluateStart(detailRoute, summary.startAt))?.verdict).toMatchObject(
          {
            ...summary,
            flags: flags.map((kind) => ({ kind })),
          },
        );
      }
    }),
    { numRuns: 40 },
  );
});
