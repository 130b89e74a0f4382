import axios from 'axios';
import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { ACCOUNT_ID } from '@dev/fake-platforms/fake-account';
import { CLIENT_ID, CLIENT_SECRET } from '@dev/fake-platforms/oauth/authorization-server';
import { startOAuthBackend } from '@dev/fake-platforms/testing/start-oauth-backend';

const redirectUrl = 'ridevane://localhost/oauth';

async function startProvider(provider: string, environment = {}) {
  const backend = await startOAuthBackend({ environment });
  const fake = provider === 'strava' ? backend.fakes.strava : backend.fakes.rideWithGps;
  const code = fake.authorization.issueCode({ scopes: [], redirectUrl, failureStatus: null });
  const postAction = (action: string, body: object) =>
    axios.post(`${backend.serverUrl}/v1/oauth/${provider}/${action}`, body, {
      validateStatus: null,
    });
  const exchangeCode = () => postAction('exchange', { code, redirectUrl });
  return { ...backend, fake, code, postAction, exchangeCode };
}

const WITHOUT_RIDE_WITH_GPS = {
  RIDEWITHGPS_CLIENT_ID: undefined,
  RIDEWITHGPS_CLIENT_SECRET: undefined,
};

test('the provider list has only public settings, and null for a provider without credentials', async () => {
  const { serverUrl, fakes } = await startOAuthBackend({ environment: WITHOUT_RIDE_WITH_GPS });

  const { data } = await axios.get(`${serverUrl}/v1/oauth/providers`);

  const { STRAVA_OAUTH_URL: oauthBaseUrl, STRAVA_API_URL: apiBaseUrl } = fakes.environment;
  expect(data).toEqual({
    strava: { clientId: CLIENT_ID, oauthBaseUrl, apiBaseUrl },
    ridewithgps: null,
  });
});

test.each(['ridewithgps', 'constructor'])(
  'the unconfigured provider %s gives 404',
  async (name) => {
    const { exchangeCode } = await startProvider(name, WITHOUT_RIDE_WITH_GPS);

    expect(await exchangeCode()).toMatchObject({
      status: 404,
      data: { error: { code: 'provider_unavailable' } },
    });
  },
);

test("a Strava exchange returns six-hour tokens and nothing of the athlete's profile", async () => {
  const { exchangeCode, clock } = await startProvider('strava');

  const { data } = await exchangeCode();

  expect(data).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    expiresAt: clock.now() + 6 * millisecondsInHour,
    accountId: String(ACCOUNT_ID),
  });
});

test('a Ride with GPS exchange returns a token without expiry or refresh token', async () => {
  const { exchangeCode } = await startProvider('ridewithgps');

  const { data } = await exchangeCode();

  expect(data).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: null,
    expiresAt: null,
  });
});

test('a Strava refresh returns the rotated tokens', async () => {
  const { exchangeCode, postAction, clock, fake } = await startProvider('strava');
  const { data: tokens } = await exchangeCode();
  clock.advanceBy(6 * millisecondsInHour);

  const { data } = await postAction('refresh', tokens);

  expect(data.refreshToken).not.toBe(tokens.refreshToken);
  expect([...fake.authorization.grants]).toMatchObject([data]);
});

test('an invalid body is refused without a request to the provider', async () => {
  const { postAction, fake } = await startProvider('strava');

  const { status } = await postAction('exchange', { code: 'x'.repeat(513), redirectUrl });

  expect(status).toBe(400);
  expect(fake.requests).toEqual([]);
});

describe.each(['strava', 'ridewithgps'])('%s', (provider) => {
  test('a revocation ends the grant', async () => {
    const { exchangeCode, postAction, fake } = await startProvider(provider);
    const { data: tokens } = await exchangeCode();

    const { status } = await postAction('revoke', tokens);

    expect(status).toBe(204);
    expect(fake.authorization.grants.size).toBe(0);
  });

  test('a used code gives 401', async () => {
    const { exchangeCode } = await startProvider(provider);
    await exchangeCode();

    expect(await exchangeCode()).toMatchObject({ status: 401 });
  });

  test('an unknown refresh token gives 401', async () => {
    const { postAction } = await startProvider(provider);

    expect(await postAction('refresh', { refreshToken: 'unknown' })).toMatchObject({ status: 401 });
  });

  test('a wrong client secret gives 502, so that it expires no connection', async () => {
    const environment = { [`${provider.toUpperCase()}_CLIENT_SECRET`]: 'wrong' };
    const { exchangeCode } = await startProvider(provider, environment);

    expect(await exchangeCode()).toMatchObject({
      status: 502,
      data: { error: { code: 'invalid_client' } },
    });
  });

  test.each([
    [429, 429],
    [503, 502],
    [200, 502],
  ])('an error body with status %i gives %i', async (providerStatus, status) => {
    const { exchangeCode, fake } = await startProvider(provider);
    fake.interceptRequest = () => providerStatus;

    expect(await exchangeCode()).toMatchObject({ status });
  });

  test('no log line holds a code, a token or the client secret', async () => {
    const { exchangeCode, postAction, fake, code, logLines } = await startProvider(provider);
    const { data: tokens } = await exchangeCode();

    for (const providerStatus of [200, 500]) {
      fake.interceptRequest = () => providerStatus;
      await exchangeCode();
      await postAction('revoke', tokens);
    }

    const secrets = [code, CLIENT_SECRET, tokens.accessToken, tokens.refreshToken].filter(Boolean);
    expect(logLines).toHaveLength(3);
    expect(logLines.join('')).not.toMatch(new RegExp(secrets.join('|')));
  });
});
