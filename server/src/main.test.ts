import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/manage-databases';
import { startDatabaseProxy } from '@dev/database/start-database-proxy';
import { startFakeWeather } from '@dev/fake-weather/start-fake-weather';
import { fetchForecasts } from '@dev/server/forecast-requests';
import { spawnServer } from '@dev/server/spawn-server';
import { UTRECHT } from '@dev/server/start-test-backend';

const database = await createTemporaryDatabase();
const weather = await startFakeWeather(Date);
afterAll(async () => {
  await weather.close();
  await database.drop();
});

function spawnTestServer(environment = {}) {
  const server = spawnServer({
    DATABASE_URL: database.url,
    ...weather.environment,
    ...environment,
  });
  onTestFinished(server.stop);
  return server;
}

test('on SIGTERM, answers the request in progress and then exits with 0', async () => {
  const server = spawnTestServer();
  weather.behavior.latencyMilliseconds = 500;
  const forecasts = fetchForecasts(await server.waitForUrl(), [UTRECHT]);
  await vi.waitUntil(() => weather.calls.length > 0, { timeout: 10_000 });

  expect(await server.stop()).toBe(0);
  expect(await forecasts).toHaveLength(1);
});

test('sends no CORS header in production', async () => {
  const url = await spawnTestServer().waitForUrl();
  const response = await fetch(`${url}/health`, { headers: { Origin: 'https://site.example' } });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBeNull();
});

test('exits with one line on invalid configuration', async () => {
  const server = spawnTestServer({ PORT: 'http' });
  expect(await server.waitForExit()).toBe(1);
  expect(server.outputLines).toEqual([expect.stringContaining('Invalid configuration. PORT:')]);
});

test('exits with one line when the database is unreachable at start-up', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  proxy.startOutage();

  const server = spawnTestServer({ DATABASE_URL: proxy.url });
  expect(await server.waitForExit()).toBe(1);
  expect(server.outputLines).toEqual([expect.stringContaining('The database is unavailable.')]);
});
