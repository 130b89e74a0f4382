import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { runQuery } from '@dev/database/run-query';
import { fetchForecasts } from '@dev/server/forecast-requests';
import { startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '../clock.ts';

beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());

test('the periodic purge deletes the rows that are 12 h old, and only those', async () => {
  const { url, databaseUrl, clock } = await startTestBackend();
  await fetchForecasts(url, [UTRECHT]);
  clock.advanceBy(MILLISECONDS_PER_HOUR);
  await fetchForecasts(url, [{ lat: 40, lon: -4 }]);
  clock.advanceBy(11 * MILLISECONDS_PER_HOUR);

  vi.advanceTimersByTime(10 * MILLISECONDS_PER_MINUTE);
  await expect
    .poll(() => runQuery(databaseUrl, 'SELECT DISTINCT cell_key FROM cached_cells'), {
      timeout: 10_000,
    })
    .toEqual([{ cell_key: '40,-4' }]);
});
