import {
  exchangeRequestSchema,
  providerSchema,
  providersResponseSchema,
  refreshRequestSchema,
  revokeRequestSchema,
} from '@ridevane/api-schema/oauth';
import { Router } from 'express';

import type { OAuthConfig } from './oauth-config.ts';
import { createRideWithGpsTokenClient } from './ridewithgps-token-client.ts';
import { createStravaTokenClient } from './strava-token-client.ts';
import { ApiError } from '../http/api-error.ts';
import { parseRequestBody } from '../http/request-body.ts';

const TOKEN_CLIENT_FACTORIES = {
  strava: createStravaTokenClient,
  ridewithgps: createRideWithGpsTokenClient,
};

/** Adds the client secret to the app's token requests. It stores and logs no code or token. */
export function createOAuthRouter(config: OAuthConfig): Router {
  // Parsing strips the fields that the schema lacks, which are the secrets.
  const publicSettings = providersResponseSchema.parse(config);

  function getTokenClient(providerName: string) {
    const provider = providerSchema.safeParse(providerName).data;
    const providerConfig = provider && config[provider];
    if (!providerConfig) {
      throw new ApiError(404, 'provider_unavailable', 'The provider is unknown or not configured.');
    }
    return TOKEN_CLIENT_FACTORIES[provider](providerConfig);
  }

  return Router()
    .get('/providers', (_request, response) => {
      response.json(publicSettings);
    })
    .post('/:provider/exchange', async (request, response) => {
      const client = getTokenClient(request.params.provider);
      const body = parseRequestBody(exchangeRequestSchema, request.body);
      response.json(await client.exchangeCode(body));
    })
    .post('/:provider/refresh', async (request, response) => {
      const client = getTokenClient(request.params.provider);
      const { refreshToken } = parseRequestBody(refreshRequestSchema, request.body);
      response.json(await client.refreshTokens(refreshToken));
    })
    .post('/:provider/revoke', async (request, response) => {
      const client = getTokenClient(request.params.provider);
      await client.revokeTokens(parseRequestBody(revokeRequestSchema, request.body));
      response.status(204).end();
    });
}
