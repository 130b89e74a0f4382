import { json, Router } from 'express';

import type { Clock } from '@/services/clock';

import { ACCOUNT_ID } from '../fake-account';
import {
  type AuthorizationServer,
  clientCredentialsSchema,
  formSchema,
} from '../oauth/authorization-server';
import { createConsentRouter } from '../oauth/consent-router';

const INVALID_CLIENT = { error: 'invalid_client', error_description: 'The client is unknown.' };
const INVALID_GRANT = { error: 'invalid_grant', error_description: 'The grant is invalid.' };

export function createRideWithGpsOAuthRouter(authorization: AuthorizationServer, clock: Clock) {
  return Router()
    .use('/authorize', createConsentRouter('Ride with GPS', authorization))
    .use(json(), (request, response, next) => {
      if (clientCredentialsSchema.safeParse(request.body).success) next();
      else response.status(401).json(INVALID_CLIENT);
    })
    .post('/token.json', (request, response) => {
      const body = formSchema.parse(request.body);
      const consent = authorization.redeemCode(body.code);
      const isValid =
        body.grant_type === 'authorization_code' && consent?.redirectUrl === body.redirect_uri;
      if (!consent || !isValid) return response.status(400).json(INVALID_GRANT);
      return response.json({
        access_token: authorization.createGrant(consent).accessToken,
        token_type: 'Bearer',
        scope: 'user',
        created_at: Math.floor(clock.now() / 1000),
        user_id: ACCOUNT_ID,
      });
    })
    .post('/revoke.json', (request, response) => {
      authorization.revokeToken(formSchema.parse(request.body).token);
      response.json({});
    });
}
