import { expect, test } from 'vitest';

import type { PlannedStop } from '@/domain/pacing/planned-stop';
import { METRIC_UNITS, US_UNITS } from '@/domain/units/units';

import {
  createStopDraft,
  DEFAULT_STOP_DRAFT,
  parseStopDraft,
  type StopContext,
} from './stop-draft';

const CONTEXT: StopContext = { routeDistanceM: 100_000, isReversed: false, units: METRIC_UNITS };

function parseDistance(distanceText: string, context?: Partial<StopContext>) {
  return parseStopDraft(
    { ...DEFAULT_STOP_DRAFT, locationKind: 'distance', distanceText },
    { ...CONTEXT, ...context },
  );
}

test('reads a distance in miles with a decimal comma', () => {
  expect(parseDistance('12,5', { units: US_UNITS }).value?.location).toEqual({
    kind: 'distance',
    distanceM: 20_117,
  });
});

test('stores a distance on a reversed route in the saved direction', () => {
  expect(parseDistance('30', { isReversed: true }).value?.location).toEqual({
    kind: 'distance',
    distanceM: 70_000,
  });
});

test.each(['0', '-5', '63'])('refuses %s miles with the range in miles', (text) => {
  expect(parseDistance(text, { units: US_UNITS }).error).toBe(
    'Enter a distance between 0 and 62.1 mi.',
  );
});

test('refuses text that is not a number', () => {
  expect(parseDistance('café').value).toBeNull();
});

test.each<Omit<PlannedStop, 'id'>>([
  { location: { kind: 'turn' }, departure: { kind: 'clock-time', minuteOfDay: 1050 } },
  {
    location: { kind: 'distance', distanceM: 150_500 },
    departure: { kind: 'duration', durationS: 900 },
  },
])('an unedited draft gives back a stop at a $location.kind', (stop) => {
  const context = { ...CONTEXT, routeDistanceM: 1_200_000, isReversed: true };

  expect(parseStopDraft(createStopDraft({ ...stop, id: '0' }, context), context).value).toEqual(
    stop,
  );
});
