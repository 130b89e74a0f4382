import { expect, test } from 'vitest';

import { startTestBackend } from '@dev/server/start-test-backend';

async function startLimitedBackend(trustedProxyCount: number) {
  const environment = {
    RATE_LIMIT_PER_MINUTE: '2',
    TRUSTED_PROXY_COUNT: String(trustedProxyCount),
  };
  const { url } = await startTestBackend({ environment });
  return url;
}

/** Sends one request for each X-Forwarded-For value, in order. */
async function collectStatuses(url: string, forwardedForValues: string[]) {
  const statuses: number[] = [];
  for (const forwardedFor of forwardedForValues) {
    const response = await fetch(url, { headers: { 'X-Forwarded-For': forwardedFor } });
    statuses.push(response.status);
  }
  return statuses;
}

const ADDRESSES = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];

test('a refusal names the limit and when to retry', async () => {
  const url = `${await startLimitedBackend(0)}/ready`;
  await Promise.all([fetch(url), fetch(url)]);

  const response = await fetch(url);
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await response.text()).toContain('2 requests a minute');
});

test('counts the clients behind a trusted proxy separately', async () => {
  const url = await startLimitedBackend(1);
  expect(await collectStatuses(`${url}/ready`, ADDRESSES)).toEqual([200, 200, 200]);
});

test('uses only the address that the trusted proxy appended', async () => {
  const url = await startLimitedBackend(1);
  const forwardedForValues = ADDRESSES.map((address) => `${address}, 198.51.100.1`);
  expect(await collectStatuses(`${url}/ready`, forwardedForValues)).toEqual([200, 200, 429]);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const url = await startLimitedBackend(0);
  expect(await collectStatuses(`${url}/ready`, ADDRESSES)).toEqual([200, 200, 429]);
});

test('does not limit /health', async () => {
  const url = await startLimitedBackend(0);
  expect(await collectStatuses(`${url}/health`, ADDRESSES)).toEqual([200, 200, 200]);
});
