import { Router, urlencoded } from 'express';
import { z } from 'zod';

import { type AuthorizationServer, CLIENT_ID } from './authorization-server';
import { renderConsentPage } from './consent-page';

const querySchema = z.object({
  client_id: z.literal(CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.url(),
  state: z.string().default(''),
  scope: z.string().optional(),
});

const decisionSchema = z.object({
  decision: z.enum(['authorize', 'deny']),
  scope: z.union([z.string(), z.array(z.string())]).default([]),
  failureStatus: z.string().optional(),
});

/** Shows the consent page, and redirects with the decision that its form posts back. */
export function createConsentRouter(platformName: string, authorization: AuthorizationServer) {
  return Router()
    .get('/', (request, response) => {
      const { scope } = querySchema.parse(request.query);
      response.send(renderConsentPage(platformName, scope?.split(',') ?? []));
    })
    .post('/', urlencoded(), (request, response) => {
      const query = querySchema.parse(request.query);
      const form = decisionSchema.parse(request.body);
      const url = new URL(query.redirect_uri);
      url.searchParams.set('state', query.state);
      if (form.decision === 'deny') {
        url.searchParams.set('error', 'access_denied');
      } else {
        const scopes = [form.scope].flat();
        const failureStatus = form.failureStatus ? Number(form.failureStatus) : null;
        const consent = { scopes, redirectUrl: query.redirect_uri, failureStatus };
        url.searchParams.set('code', authorization.issueCode(consent));
        if (query.scope !== undefined) url.searchParams.set('scope', scopes.join(','));
      }
      response.redirect(303, url.href);
    });
}
