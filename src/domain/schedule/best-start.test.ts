import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { selectBestRide, selectChips } from './best-start';
import { DEFAULT_RIDING_HOURS } from './riding-hours';
import type { StartSummary } from '../verdict/verdict';

/** Noon on a Tuesday. */
const now = Date.parse('2027-06-15T12:00+09:00');
const anyTime = { now, ridingHours: DEFAULT_RIDING_HOURS };
const evenings = {
  now,
  ridingHours: { weekdays: { fromMinute: 18 * 60, toMinute: 21 * 60 }, weekends: null },
};

function createStart(hoursFromNow: number, score: number, overrides?: Partial<StartSummary>) {
  const startAt = now + hoursFromNow * millisecondsInHour;
  return {
    startAt,
    finishAt: startAt + millisecondsInHour,
    score,
    band: 'good',
    flags: [],
    cappedConditions: [],
    isDark: false,
    isDepartureMissed: false,
    ...overrides,
  } satisfies StartSummary;
}

function createRoute(summaries: StartSummary[], distanceM = 40_000) {
  return { distanceM, timeZone: 'Asia/Tokyo', summaries };
}

describe('selectChips', () => {
  test("gives the best start of each calendar day in the route's zone", () => {
    const best = [createStart(2, 80), createStart(18, 90), createStart(48, 60)];
    const others = [createStart(1, 70), createStart(30, 85), createStart(44, 50)];
    expect(selectChips(createRoute([...others, ...best]), anyTime)).toEqual(best);
  });

  test('skips starts in the past and beyond 48 hours', () => {
    expect(selectChips(createRoute([createStart(-1, 99), createStart(49, 99)]), anyTime)).toEqual(
      [],
    );
  });

  test('shows a flagged start when the day has no other', () => {
    const flagged = createStart(1, 90, { flags: ['gust'] });
    expect(selectChips(createRoute([flagged]), anyTime)).toEqual([flagged]);
  });

  test('picks only starts within riding hours', () => {
    const evening = createStart(6, 70);
    expect(selectChips(createRoute([createStart(1, 99), evening]), evenings)).toEqual([evening]);
  });
});

describe('selectBestRide', () => {
  test('picks the highest score across routes', () => {
    const routes = [createRoute([createStart(1, 80)]), createRoute([createStart(100, 81)], 9000)];
    expect(selectBestRide(routes, anyTime)).toEqual({
      kind: 'found',
      route: routes[1],
      summary: createStart(100, 81),
    });
  });

  test.each([
    ['is in the past', createStart(-1, 99)],
    ['is flagged', createStart(1, 99, { flags: ['thunder'] })],
    ['has a capped deduction', createStart(1, 80, { cappedConditions: ['heat'] })],
    ['misses a planned departure', createStart(1, 99, { isDepartureMissed: true })],
  ])('prefers a lower score to a start that %s', (_, rival) => {
    const routes = [createRoute([rival]), createRoute([createStart(2, 55)])];
    expect(selectBestRide(routes, anyTime)).toMatchObject({ summary: { score: 55 } });
  });

  test('gives a tie to the longer route', () => {
    const routes = [createRoute([createStart(1, 90)]), createRoute([createStart(5, 90)], 80_000)];
    expect(selectBestRide(routes, anyTime)).toMatchObject({ route: { distanceM: 80_000 } });
  });

  test('gives a tie between equally long routes to the earlier start', () => {
    const routes = [
      createRoute([createStart(3, 90)]),
      createRoute([createStart(4, 90), createStart(2, 90)]),
    ];
    expect(selectBestRide(routes, anyTime)).toMatchObject({ summary: createStart(2, 90) });
  });

  test.each([
    ['all-flagged', [createStart(6, 90, { flags: ['freeze'] })]],
    ['outside-riding-hours', [createStart(1, 90)]],
    ['no-forecast', [createStart(-18, 90)]],
  ])('reports %s when that is why there is no best ride', (kind, summaries) => {
    expect(selectBestRide([createRoute(summaries)], evenings)).toEqual({ kind });
  });
});
