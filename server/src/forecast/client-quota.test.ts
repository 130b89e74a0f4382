import type { Location } from '@ridevane/api-schema/forecast';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';

import { postForecastBody, postLocations } from '@dev/server/forecast-requests';
import { generateLocations, startTestBackend, UTRECHT } from '@dev/server/start-test-backend';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '../clock.ts';

const BERLIN = { lat: 52.5, lon: 13.4 };
const ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

/** One cold location costs 1.6 + 10.2 weighted calls, which exhausts the default `quota`. */
async function startBackendWithQuota(quota = 11) {
  const backend = await startTestBackend({
    environment: { DAILY_CLIENT_QUOTA: String(quota), TRUSTED_PROXY_COUNT: '1' },
  });
  const postFrom = (address: string, location: Location) =>
    postForecastBody(backend.url, JSON.stringify({ locations: [location] }), {
      'X-Forwarded-For': address,
    });
  return { ...backend, postFrom };
}

test('a refusal names the quota and the time until it resets', async () => {
  const { postFrom, clock } = await startBackendWithQuota();
  await postFrom(ADDRESS, UTRECHT);
  clock.advanceBy(MILLISECONDS_PER_HOUR);

  const response = await postFrom(ADDRESS, BERLIN);
  expect(response.status).toBe(429);
  expect(await response.text()).toContain('quota of 11 weighted upstream calls a day');
  expect(response.headers.get('Retry-After')).toBe(String(23 * 3600));
});

test('resets 24 h after the first charge', async () => {
  const { postFrom, clock } = await startBackendWithQuota();
  await postFrom(ADDRESS, UTRECHT);
  clock.advanceBy(MILLISECONDS_PER_DAY + 1);
  expect(await postFrom(ADDRESS, BERLIN)).toHaveProperty('status', 200);
});

test("one client's exhausted quota does not affect another", async () => {
  const { postFrom } = await startBackendWithQuota();
  await postFrom(ADDRESS, UTRECHT);
  const responses = await Promise.all([postFrom(ADDRESS, BERLIN), postFrom(OTHER_ADDRESS, BERLIN)]);
  expect(responses.map(({ status }) => status)).toEqual([429, 200]);
});

test('the addresses of one IPv6 subnet share a quota', async () => {
  const { postFrom } = await startBackendWithQuota();
  await postFrom('2001:db8::1', UTRECHT);
  expect(await postFrom('2001:db8::2', BERLIN)).toHaveProperty('status', 429);
});

test('a cache hit is not charged', async () => {
  const { postFrom } = await startBackendWithQuota();
  await postFrom(OTHER_ADDRESS, UTRECHT);
  await postFrom(ADDRESS, UTRECHT);
  expect(await postFrom(ADDRESS, BERLIN)).toHaveProperty('status', 200);
});

test('retries during a provider outage do not exhaust the quota', async () => {
  const { postFrom, weather } = await startBackendWithQuota(30);
  weather.behavior.scenario = 'outage';
  for (let attempt = 0; attempt < 3; attempt++) await postFrom(ADDRESS, UTRECHT);
  weather.behavior.scenario = 'calm';
  expect(await postFrom(ADDRESS, UTRECHT)).toHaveProperty('status', 200);
});

test('simultaneous requests exceed the quota by less than one ensemble cell', async () => {
  const { url, weather } = await startBackendWithQuota(50);
  const requests = chunk(generateLocations(100, 0.25), 10);
  await Promise.all(requests.map((locations) => postLocations(url, locations)));

  await expect.poll(weather.getTotalWeight, { timeout: 10_000 }).toBeGreaterThanOrEqual(50);
  expect(weather.getTotalWeight()).toBeLessThan(50 + 10.2);
});
