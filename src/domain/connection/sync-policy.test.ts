import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { type Connection, NO_CONNECTION } from './connection';
import { isSyncDue, selectRoutesToPrefetch } from './sync-policy';
import type { Route } from '../library/route';

const SYNCED: Connection = { ...NO_CONNECTION, status: 'connected', lastSyncAt: 0 };

describe('isSyncDue', () => {
  test.each([
    ['activity', 35, false],
    ['activity', 36, true],
    ['planner', 0.5, false],
    ['planner', 1, true],
  ] as const)('source %s, %d h after a sync: %s', (source, hours, expected) => {
    expect(isSyncDue(SYNCED, source, hours * millisecondsInHour)).toBe(expected);
  });

  test('a connection that has never synced is due', () => {
    expect(isSyncDue({ ...SYNCED, lastSyncAt: null }, 'activity', 0)).toBe(true);
  });

  test.each(['disconnected', 'expired'] as const)('status %s is never due', (status) => {
    expect(isSyncDue({ ...SYNCED, status }, 'activity', Infinity)).toBe(false);
  });

  test.each([
    ['rate-limited', 0.9, false],
    ['rate-limited', 1, true],
    ['unreachable', 0, true],
  ] as const)('failure %s, %d h ago: %s', (code, hours, expected) => {
    const connection: Connection = {
      ...SYNCED,
      status: 'error',
      syncFailure: { code, failedAt: 0 },
    };

    expect(isSyncDue(connection, 'activity', hours * millisecondsInHour)).toBe(expected);
  });
});

/** Strava routes 0 to 10 without tracks, where a higher id is more recently edited. */
function selectIds(overridesById: Record<number, Partial<Route>>) {
  const routes = range(11).map((id) => ({
    id: String(id),
    source: 'activity',
    externalUpdatedAt: id,
    lastUsedAt: 0,
    track: null,
    distanceM: 1000,
    ...overridesById[id],
  }));
  return selectRoutesToPrefetch(routes as Route[], 'activity', 0).map(({ id }) => Number(id));
}

describe('selectRoutesToPrefetch', () => {
  test('selects the ten most recently edited routes', () => {
    expect(selectIds({})).toEqual(range(10, 0, -1));
  });

  test('a recently used route comes first', () => {
    expect(selectIds({ 0: { lastUsedAt: 99 } })[0]).toBe(0);
  });

  test.each([
    ['has its track', { track: { fileId: 'file', expiresAt: null } }],
    ['exceeds 2,000 km', { distanceM: 2_000_001 }],
  ])('a route that %s is skipped, and no older route replaces it', (_title, overrides) => {
    expect(selectIds({ 10: overrides })).toEqual(range(9, 0, -1));
  });

  test('a route of another source does not count', () => {
    expect(selectIds({ 10: { source: 'file' } })).toEqual(range(9, -1, -1));
  });
});
