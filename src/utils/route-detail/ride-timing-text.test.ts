import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { describeRideTiming } from './ride-timing-text';

test('the start plus the duration is the finish', () => {
  // From 10:00, 40 km at 27 km/h takes 1 h 28 min 53 s.
  const { verdict } = evaluateScenario({ geometry: generateGeometry({ distanceM: 40_000 }) });

  expect(describeRideTiming(verdict, true)).toEqual(['1 h 28 min', 'finish 11:28']);
});
