import { millisecondsInHour } from 'date-fns/constants';
import { type Response, Router, urlencoded } from 'express';

import type { Clock } from '@/services/clock';

import { createFault } from './strava-errors';
import { ACCOUNT_ID } from '../fake-account';
import {
  type AuthorizationServer,
  CLIENT_ID,
  CLIENT_SECRET,
  clientCredentialsSchema,
  formSchema,
  type Grant,
} from '../oauth/authorization-server';
import { createConsentRouter } from '../oauth/consent-router';

const BASIC_CREDENTIALS = btoa(`${CLIENT_ID}:${CLIENT_SECRET}`);
const ATHLETE = {
  id: ACCOUNT_ID,
  id_str: String(ACCOUNT_ID),
  firstname: 'Test',
  lastname: 'Rider',
};

const rejectField = (response: Response, resource: string, field: string) =>
  response.status(400).json(createFault('Bad Request', resource, field, 'invalid'));

export function createStravaOAuthRouter(authorization: AuthorizationServer, clock: Clock) {
  const serializeGrant = (grant: Grant) => ({
    token_type: 'Bearer',
    access_token: grant.accessToken,
    refresh_token: grant.refreshToken,
    expires_at: Math.floor(grant.expiresAt / 1000),
    expires_in: Math.floor((grant.expiresAt - clock.now()) / 1000),
  });

  function exchangeCode(response: Response, code: string | undefined) {
    const consent = authorization.redeemCode(code);
    if (!consent) return rejectField(response, 'RequestToken', 'code');
    return response.json({
      ...serializeGrant(authorization.createGrant(consent)),
      athlete: ATHLETE,
    });
  }

  function refreshTokens(response: Response, refreshToken: string | undefined) {
    const grant = authorization.findGrantByRefreshToken(refreshToken);
    if (!grant) return rejectField(response, 'RefreshToken', 'refresh_token');
    // With more than an hour left, Strava returns the same access token.
    if (grant.expiresAt - clock.now() <= millisecondsInHour) authorization.rotateTokens(grant);
    return response.json(serializeGrant(grant));
  }

  return Router()
    .use(['/authorize', '/mobile/authorize'], createConsentRouter('Strava', authorization))
    .post('/token', urlencoded(), (request, response) => {
      const form = formSchema.parse(request.body);
      if (!clientCredentialsSchema.safeParse(form).success) {
        return rejectField(response, 'Application', 'client_id');
      }
      if (form.grant_type === 'authorization_code') return exchangeCode(response, form.code);
      if (form.grant_type === 'refresh_token') return refreshTokens(response, form.refresh_token);
      return rejectField(response, 'Authorize', 'grant_type');
    })
    .post('/revoke', urlencoded(), (request, response) => {
      if (request.headers.authorization !== `Basic ${BASIC_CREDENTIALS}`) {
        return rejectField(response, 'Application', 'client_id');
      }
      authorization.revokeToken(formSchema.parse(request.body).token);
      return response.end();
    });
}
