import { z } from 'zod';

import type { ProviderConfig } from './oauth-config.ts';
import { postToProvider, type TokenClient } from './token-client.ts';
import { ApiError } from '../http/api-error.ts';

const exchangeResponseSchema = z.object({ access_token: z.string(), user_id: z.number() });

/** Its access tokens do not expire, and it documents no refresh grant. */
export function createRideWithGpsTokenClient(config: ProviderConfig): TokenClient {
  const clientCredentials = { client_id: config.clientId, client_secret: config.clientSecret };
  return {
    exchangeCode: async ({ code, redirectUrl }) => {
      const grant = { grant_type: 'authorization_code', code, redirect_uri: redirectUrl };
      const body = await postToProvider(exchangeResponseSchema, {
        url: `${config.oauthBaseUrl}/oauth/token.json`,
        data: { ...clientCredentials, ...grant },
      });
      const accountId = String(body.user_id);
      return { accessToken: body.access_token, refreshToken: null, expiresAt: null, accountId };
    },

    refreshTokens: () =>
      Promise.reject(new ApiError(401, 'invalid_grant', 'The provider has no refresh tokens.')),

    revokeTokens: ({ accessToken }) =>
      postToProvider(z.unknown(), {
        url: `${config.oauthBaseUrl}/oauth/revoke.json`,
        data: { ...clientCredentials, token: accessToken },
      }),
  };
}
