import { expect, test } from 'vitest';

import { oauthConfigSchema } from './oauth-config.ts';

const STRAVA_CREDENTIALS = { STRAVA_CLIENT_ID: '1', STRAVA_CLIENT_SECRET: 'x' };

test('a provider without credentials is null', () => {
  expect(oauthConfigSchema.parse({})).toEqual({ strava: null, ridewithgps: null });
});

test("Strava's API base URL changes without its OAuth base URL", () => {
  const environment = { ...STRAVA_CREDENTIALS, STRAVA_API_URL: 'https://api.example/' };

  expect(oauthConfigSchema.parse(environment).strava).toMatchObject({
    apiBaseUrl: 'https://api.example',
    oauthBaseUrl: 'https://www.strava.com',
  });
});

test.each([
  ['STRAVA_CLIENT_SECRET', { STRAVA_CLIENT_ID: '1' }],
  ['RIDEWITHGPS_CLIENT_ID', { RIDEWITHGPS_CLIENT_SECRET: 'x' }],
  ['STRAVA_API_URL', { STRAVA_API_URL: 'api.example' }],
])('a missing or invalid %s is named', (variableName, environment) => {
  const { error } = oauthConfigSchema.safeParse(environment);

  expect(error?.issues.map(({ path }) => path)).toEqual([[variableName]]);
});
