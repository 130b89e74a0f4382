import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { runQuery } from '@dev/database/run-query';
import { fetchForecasts, postLocations } from '@dev/server/forecast-requests';
import { generateLocations, startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { createUpstreamBudget } from './upstream-budget.ts';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '../clock.ts';
import { openDatabase } from '../database/database.ts';
import { createLogger } from '../logger.ts';

const ADELAIDE = { lat: -34.9, lon: 138.6 };

/** Utrecht costs 11.8 of the 12 calls. */
async function startWithExhaustedBudget() {
  const backend = await startTestBackend({ environment: { DAILY_UPSTREAM_BUDGET: '12' } });
  await fetchForecasts(backend.url, [UTRECHT]);
  return backend;
}

async function readUsage(databaseUrl: string) {
  const [row] = await runQuery(databaseUrl, 'SELECT sum(weighted_calls) FROM upstream_usage');
  return Number(row.sum);
}

test('counts the weighted calls that the provider bills', async () => {
  const { url, databaseUrl, weather } = await startTestBackend();
  await fetchForecasts(url, [...generateLocations(20), ADELAIDE]);
  expect(await readUsage(databaseUrl)).toBe(weather.getTotalWeight());
});

test('a refusal names the budget and the time until midnight UTC', async () => {
  const { url } = await startWithExhaustedBudget();
  const response = await postLocations(url, [ADELAIDE]);

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('daily budget of 12 weighted upstream calls');
  // The test clock is at 09:20.
  expect(response.headers.get('Retry-After')).toBe(String((14 * 60 + 40) * 60));
});

test('serves a stale forecast without an upstream call when the budget is exhausted', async () => {
  const { url, clock, weather } = await startWithExhaustedBudget();
  clock.advanceBy(7 * MILLISECONDS_PER_HOUR);
  await fetchForecasts(url, [UTRECHT]);
  expect(weather.getTotalWeight()).toBeCloseTo(11.8);
});

test('resets on the next UTC day', async () => {
  const { url, clock } = await startWithExhaustedBudget();
  clock.advanceBy(MILLISECONDS_PER_DAY);
  expect(await fetchForecasts(url, [ADELAIDE])).toHaveLength(1);
});

test('is shared by the instances on one database', async () => {
  const { databaseUrl } = await startWithExhaustedBudget();
  const environment = { DATABASE_URL: databaseUrl, DAILY_UPSTREAM_BUDGET: '12' };
  const secondInstance = await startTestBackend({ environment });
  expect(await postLocations(secondInstance.url, [ADELAIDE])).toHaveProperty('status', 503);
});

test('refunds a call that the provider refused', async () => {
  const { url, databaseUrl, weather } = await startTestBackend();
  weather.behavior.faults.ensemble = 'overloaded';
  await fetchForecasts(url, [UTRECHT]);
  expect(await readUsage(databaseUrl)).toBeCloseTo(1.6);
});

test.each([
  { weightedCalls: 3, expectedCount: 3 },
  { weightedCalls: 11, expectedCount: 0 },
])(
  'a budget of 10 grants $expectedCount concurrent reservations of $weightedCalls',
  async ({ weightedCalls, expectedCount }) => {
    const { databaseUrl, clock } = await startTestBackend();
    const database = await openDatabase(databaseUrl, createLogger('silent'));
    onTestFinished(database.close);
    const budget = createUpstreamBudget(database, clock, 10);

    const results = await Promise.allSettled(range(8).map(() => budget.reserve(weightedCalls)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(expectedCount);
  },
);
