import {
  credentialsSchema,
  providersResponseSchema,
  tokensSchema,
} from '@ridevane/api-schema/oauth';
import { z } from 'zod';

import { PlatformError } from '@/domain/connection/platform-error';
import type { PlatformSource } from '@/domain/library/library-record';

import { createAuthorizedSender } from './authorized-sender';
import type { PlatformAdapter } from './platform-adapter';
import { sendRequest, type SendRequest } from './send-request';
import type { PlatformGateway } from '../platform-gateway';
import { rideWithGpsAdapter } from '../ridewithgps/ridewithgps-adapter';
import { stravaAdapter } from '../strava/strava-adapter';

const SERVER_TIMEOUT_MILLISECONDS = 10_000;

/** Token requests go to our server, which has the client secret. Data requests go to the platform. */
function createHttpGateway(serverUrl: string, adapter: PlatformAdapter): PlatformGateway {
  const { provider } = adapter;
  const baseURL = `${serverUrl}/v1/oauth`;
  const sendToServer: SendRequest = (request) =>
    sendRequest({ baseURL, timeout: SERVER_TIMEOUT_MILLISECONDS, ...request });

  const fetchProviders = (signal?: AbortSignal) =>
    sendToServer({ url: '/providers', responseSchema: providersResponseSchema, signal });

  async function fetchSettings(signal?: AbortSignal) {
    const { [provider]: settings } = await fetchProviders(signal);
    if (settings) return settings;
    throw new PlatformError('platform-unavailable', `The server has no ${provider} credentials.`);
  }

  return {
    findMissingPermissions: adapter.findMissingPermissions,

    checkAvailability: async () => {
      const providers = await fetchProviders();
      return providers[provider] !== null;
    },

    buildAuthorizationUrl: async ({ redirectUrl, state }) => {
      const { oauthBaseUrl, clientId } = await fetchSettings();
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUrl,
        response_type: 'code',
        state,
        ...adapter.authorizationParameters,
      });
      return `${oauthBaseUrl}${adapter.authorizationPath}?${query.toString()}`;
    },

    exchangeCode: (data) =>
      sendToServer({
        method: 'POST',
        url: `/${provider}/exchange`,
        data,
        responseSchema: credentialsSchema,
      }),

    // It takes no abort signal: dropping the response would lose a rotated refresh token.
    refreshTokens: (refreshToken) =>
      sendToServer({
        method: 'POST',
        url: `/${provider}/refresh`,
        data: { refreshToken },
        responseSchema: tokensSchema,
        errorCodes: { 401: 'authorization-expired' },
      }),

    revokeTokens: async ({ accessToken, refreshToken }) => {
      await sendToServer({
        method: 'POST',
        url: `/${provider}/revoke`,
        data: { accessToken, refreshToken },
        responseSchema: z.unknown(),
      });
    },

    createClient: async (session) => {
      const { apiBaseUrl } = await fetchSettings(session.signal);
      const { accountId } = await session.getCredentials();
      return adapter.createClient(createAuthorizedSender(apiBaseUrl, session), accountId);
    },
  };
}

export function createHttpGateways(serverUrl: string): Record<PlatformSource, PlatformGateway> {
  return {
    activity: createHttpGateway(serverUrl, stravaAdapter),
    planner: createHttpGateway(serverUrl, rideWithGpsAdapter),
  };
}
