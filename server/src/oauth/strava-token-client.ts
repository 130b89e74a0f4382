import type { Tokens } from '@ridevane/api-schema/oauth';
import { z } from 'zod';

import type { ProviderConfig } from './oauth-config.ts';
import { postToProvider, type TokenClient } from './token-client.ts';

const refreshResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  /** Epoch seconds. */
  expires_at: z.number(),
});

const exchangeResponseSchema = refreshResponseSchema.extend({
  athlete: z.object({ id: z.number(), id_str: z.string().optional() }),
});

const convertTokens = (body: z.infer<typeof refreshResponseSchema>): Tokens => ({
  accessToken: body.access_token,
  refreshToken: body.refresh_token,
  expiresAt: body.expires_at * 1000,
});

export function createStravaTokenClient(config: ProviderConfig): TokenClient {
  const { clientId, clientSecret, oauthBaseUrl } = config;

  const requestTokens = <Body>(schema: z.ZodType<Body>, grant: Record<string, string>) =>
    postToProvider(schema, {
      url: `${oauthBaseUrl}/oauth/token`,
      data: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...grant }),
    });

  return {
    exchangeCode: async ({ code }) => {
      const grant = { grant_type: 'authorization_code', code };
      const { athlete, ...body } = await requestTokens(exchangeResponseSchema, grant);
      return { ...convertTokens(body), accountId: athlete.id_str ?? String(athlete.id) };
    },

    refreshTokens: async (refreshToken) => {
      const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
      return convertTokens(await requestTokens(refreshResponseSchema, grant));
    },

    // The access token may have expired, and revoking the refresh token invalidates both.
    revokeTokens: ({ accessToken, refreshToken }) =>
      postToProvider(z.unknown(), {
        url: `${oauthBaseUrl}/oauth/revoke`,
        auth: { username: clientId, password: clientSecret },
        data: new URLSearchParams({
          token: refreshToken ?? accessToken,
          token_type_hint: refreshToken === null ? 'access_token' : 'refresh_token',
        }),
      }),
  };
}
