import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/manage-databases';
import { runQuery } from '@dev/database/run-query';
import { startDatabaseProxy } from '@dev/database/start-database-proxy';
import { fetchForecasts, postLocations } from '@dev/server/forecast-requests';
import { startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { openDatabase } from './database.ts';
import { createLogger } from '../logger.ts';

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

async function openTestDatabase(url: string) {
  const database = await openDatabase(url, createLogger('silent'));
  onTestFinished(database.close);
  return database;
}

async function startBackendBehindProxy() {
  const proxy = await startDatabaseProxy(await createEmptyDatabase());
  onTestFinished(proxy.close);
  return { proxy, ...(await startTestBackend({ environment: { DATABASE_URL: proxy.url } })) };
}

describe('migrations', () => {
  test('produce the schema that the entities describe', async () => {
    const database = await openTestDatabase(await createEmptyDatabase());
    const changes = await database.run((manager) =>
      manager.dataSource.driver.createSchemaBuilder().log(),
    );
    expect(changes.upQueries).toEqual([]);
  });

  test('run once when several instances start together', async () => {
    const url = await createEmptyDatabase();
    await Promise.all(range(3).map(() => openTestDatabase(url)));
    const runCounts = await runQuery(url, 'SELECT DISTINCT count(*) FROM migrations GROUP BY name');
    expect(runCounts).toEqual([{ count: '1' }]);
  });
});

describe('during a database outage', () => {
  test('an uncached location gets a 503 and no unbudgeted upstream call', async () => {
    const { url, proxy, weather } = await startBackendBehindProxy();
    proxy.startOutage();
    expect(await postLocations(url, [UTRECHT])).toHaveProperty('status', 503);
    expect(weather.calls).toEqual([]);
  });

  test('a recently served location is still served', async () => {
    const { url, proxy } = await startBackendBehindProxy();
    const forecasts = await fetchForecasts(url, [UTRECHT]);
    proxy.startOutage();
    expect(await fetchForecasts(url, [UTRECHT])).toEqual(forecasts);
  });

  test('a forecast that was being fetched is served, although it cannot be stored', async () => {
    const { url, proxy, weather } = await startBackendBehindProxy();
    weather.behavior.latencyMilliseconds = 500;
    const forecasts = fetchForecasts(url, [UTRECHT]);
    await vi.waitUntil(() => weather.calls.length === 2, { timeout: 10_000 });
    proxy.startOutage();
    expect(await forecasts).toHaveLength(1);
  });

  test('/ready fails while /health succeeds', async () => {
    const { url, proxy } = await startBackendBehindProxy();
    proxy.startOutage();
    expect(await fetch(`${url}/ready`)).toHaveProperty('status', 503);
    expect(await fetch(`${url}/health`)).toHaveProperty('status', 200);
  });

  test('the log has no location or address', async () => {
    const { url, proxy, logLines } = await startBackendBehindProxy();
    proxy.startOutage();
    await postLocations(url, [UTRECHT]);
    expect(logLines.join('')).toContain('database_unavailable');
    expect(logLines.join('')).not.toMatch(/52\.1|127\.0\.0\.1/);
  });
});

describe('recovers without a restart', () => {
  test('after its connections were reset', async () => {
    const { url, proxy } = await startBackendBehindProxy();
    proxy.startOutage();
    await postLocations(url, [UTRECHT]);
    proxy.endOutage();
    expect(await fetchForecasts(url, [UTRECHT])).toHaveLength(1);
  });

  test('after a connection stalled without closing', async () => {
    const { url, proxy } = await startBackendBehindProxy();
    proxy.stallConnections();
    expect(await fetch(`${url}/ready`)).toHaveProperty('status', 503);
    expect(await fetch(`${url}/ready`)).toHaveProperty('status', 200);
  });
});
