import { afterAll, expect, test } from 'vitest';

import { postForecastBody, postLocations } from '@dev/server/forecast-requests';
import { startBackend } from '@dev/server/start-backend';
import { generateLocations } from '@dev/server/start-test-backend';

const { url, close } = await startBackend();
afterAll(close);

async function readError(pendingResponse: Promise<Response>) {
  const response = await pendingResponse;
  const { error } = await response.json();
  return { status: response.status, ...error };
}

test.each(['GET', 'HEAD'])('answers %s /health with an uncacheable 200', async (method) => {
  const response = await fetch(`${url}/health`, { method });
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([200, 'no-store']);
});

test.each([
  ['{}', 'body.locations'],
  ['{"locations": []}', '>=1'],
  ['{"locations": [{"lat": 90.1, "lon": 5}]}', 'body.locations[0].lat'],
  ['{"locations": [{"lat": 52, "lon": "5"}]}', 'body.locations[0].lon'],
  ['{"locations": [{"lat": 1e999, "lon": 5}]}', 'body.locations[0].lat'],
  ['{"locations": [', 'malformed'],
])('refuses the body %s', async (body, expectedText) => {
  expect(await readError(postForecastBody(url, body))).toEqual({
    status: 400,
    code: 'invalid_request',
    message: expect.stringContaining(expectedText),
  });
});

test('names the content type that it needs', async () => {
  const error = await readError(postForecastBody(url, '{}', { 'Content-Type': 'text/plain' }));
  expect(error).toMatchObject({
    status: 400,
    message: expect.stringContaining('application/json'),
  });
});

test('refuses 101 locations and names the limit', async () => {
  const error = await readError(postLocations(url, generateLocations(101)));
  expect(error).toMatchObject({ status: 400, message: expect.stringContaining('<=100') });
});

test('accepts 100 locations at full precision', async () => {
  const locations = Array.from({ length: 100 }, () => ({ lat: -100 / 3, lon: -400 / 3 }));
  const response = await postLocations(url, locations);
  expect(await response.json()).toHaveProperty('forecasts.length', 100);
});

test('refuses a large body and names the limit', async () => {
  expect(await readError(postForecastBody(url, ' '.repeat(16_385)))).toEqual({
    status: 413,
    code: 'body_too_large',
    message: expect.stringContaining('16384 bytes'),
  });
});

test('compresses a forecast', async () => {
  const response = await postLocations(url, generateLocations(1));
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
});

test('answers an unknown path with a JSON 404', async () => {
  expect(await readError(fetch(`${url}/v2`))).toMatchObject({ status: 404, code: 'not_found' });
});

test('mounts the OAuth endpoints', async () => {
  const response = await fetch(`${url}/v1/oauth/providers`);
  expect(await response.json()).toHaveProperty('strava.clientId');
});
