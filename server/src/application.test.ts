import { describe, expect, test } from 'vitest';

import { runQuery } from '@dev/database/run-query';
import { fetchForecasts, postForecastBody, postLocations } from '@dev/server/forecast-requests';
import { startTestBackend, TEST_START_AT, UTRECHT } from '@dev/server/start-test-backend';

describe('the log', () => {
  test('has no line for a successful or a malformed request', async () => {
    const { url, logLines } = await startTestBackend({ environment: { LOG_LEVEL: 'info' } });
    await fetchForecasts(url, [UTRECHT]);
    await postForecastBody(url, '{"locations": [{"lat": 52.1,');
    expect(logLines).toEqual([]);
  });

  test.each(['overloaded', 'truncated', 'connection-reset', 'unresponsive'] as const)(
    'has no location, API key or address after the provider fault "%s"',
    async (fault) => {
      const environment = { OPEN_METEO_TIMEOUT_MILLISECONDS: '1000' };
      const { url, weather, logLines } = await startTestBackend({ environment });
      weather.behavior.faults.forecast = fault;
      await postLocations(url, [UTRECHT]);

      expect(logLines.join('')).toContain('provider_unavailable');
      for (const secret of ['52.1', '127.0.0.1', weather.environment.OPEN_METEO_API_KEY]) {
        expect(logLines.join('')).not.toContain(secret);
      }
    },
  );

  test('reports a malformed forwarded address without quoting it', async () => {
    const { url, logLines } = await startTestBackend({ environment: { TRUSTED_PROXY_COUNT: '1' } });
    await postForecastBody(url, '{}', { 'X-Forwarded-For': '203.0.113.7:4711' });
    expect(logLines).toEqual([expect.not.stringContaining('203.0.113.7')]);
  });
});

describe('the database', () => {
  test("holds a request's grid cells and minute, not its location or instant", async () => {
    const { url, databaseUrl, clock } = await startTestBackend();
    clock.advanceBy(12_345);
    await fetchForecasts(url, [{ lat: 52.103_45, lon: 5.196_78 }]);

    const rows = await runQuery(databaseUrl, 'SELECT * FROM cached_cells ORDER BY dataset');
    const commonColumns = { fetched_at: new Date(TEST_START_AT), data: expect.any(Object) };
    expect(rows).toEqual([
      { dataset: 'ensemble', cell_key: '52,5', ...commonColumns },
      { dataset: 'forecast', cell_key: '52.1,5.2', ...commonColumns },
    ]);
    expect(JSON.stringify(rows)).not.toContain('52.103');
  });

  test('holds usage only as a daily total', async () => {
    const { url, databaseUrl } = await startTestBackend();
    await fetchForecasts(url, [UTRECHT]);
    const rows = await runQuery(
      databaseUrl,
      'SELECT to_json(upstream_usage) AS usage FROM upstream_usage',
    );
    // 8 variables x 2 models / 10, plus 2 variables x 51 members / 10.
    expect(rows).toEqual([{ usage: { day: '2026-05-16', weighted_calls: 11.8 } }]);
  });
});
