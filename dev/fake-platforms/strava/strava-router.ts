import { orderBy } from 'es-toolkit';
import { type Request, type Response, Router } from 'express';
import { z } from 'zod';

import type { Clock } from '@/services/clock';

import {
  serializeActivity,
  serializeRoute,
  serializeStreams,
  stringifyWithNumericIds,
} from './strava-bodies';
import { createFault, getFaultByStatus } from './strava-errors';
import { createStravaOAuthRouter } from './strava-oauth-router';
import { createStravaRateLimiter } from './strava-rate-limiter';
import { writeGpx } from '../../fixtures/route-files';
import { ACCOUNT_ID, selectPage } from '../fake-account';
import { createInterceptor, type FakePlatform } from '../fake-platform';

const pageQuerySchema = z.object({
  page: z.coerce.number().min(1).default(1),
  per_page: z.coerce.number().max(200).default(30),
});

const streamsQuerySchema = z.object({ keys: z.string(), key_by_type: z.literal('true') });

function selectRequestedPage<Item>(items: Item[], request: Request) {
  const query = pageQuerySchema.parse(request.query);
  return selectPage(items, query.page, query.per_page);
}

const sendList = (response: Response, items: object[]) =>
  response.type('json').send(stringifyWithNumericIds(items));

function createApiRouter({ account, authorization }: FakePlatform) {
  const findGrant = (request: Request) =>
    authorization.findGrantByHeader(request.headers.authorization);
  const hasScope = (request: Request, prefix: string) =>
    findGrant(request)?.scopes.some((scope) => scope.startsWith(prefix));

  return Router()
    .use((request, response, next) => {
      if (findGrant(request)) next();
      else response.status(401).json(getFaultByStatus(401));
    })
    .use(['/athlete/activities', '/activities'], (request, response, next) => {
      const field = 'activity:read_permission';
      const fault = createFault('Authorization Error', 'AccessToken', field, 'missing');
      if (hasScope(request, 'activity:read')) next();
      else response.status(401).json(fault);
    })
    .get(`/athletes/${ACCOUNT_ID}/routes`, (request, response) => {
      // Filtering after paging makes a short page precede more results, as it can on Strava.
      const routes = selectRequestedPage(account.routes, request).filter(
        ({ isPrivate }) => !isPrivate || hasScope(request, 'read_all'),
      );
      sendList(response, routes.map(serializeRoute));
    })
    .get('/routes/:id/export_gpx', (request, response) => {
      const route = account.routes.find(({ id }) => id === request.params.id);
      if (route) response.type('application/gpx+xml').end(writeGpx(route.points, route));
      else response.status(404).end();
    })
    .get('/athlete/activities', (request, response) => {
      const activities = orderBy(account.activities, ['startAt'], ['desc']);
      sendList(response, selectRequestedPage(activities, request).map(serializeActivity));
    })
    .get('/activities/:id/streams', (request, response) => {
      const { keys } = streamsQuerySchema.parse(request.query);
      const activity = account.activities.find(({ id }) => id === request.params.id);
      const streams = activity && serializeStreams(activity, keys.split(','));
      if (streams) response.json(streams);
      else response.status(404).json(createFault('Record Not Found', 'Activity', 'id', 'invalid'));
    });
}

export function createStravaRouter(platform: FakePlatform, clock: Clock) {
  return Router()
    .use(createInterceptor(platform, getFaultByStatus))
    .use('/oauth', createStravaOAuthRouter(platform.authorization, clock))
    .use('/api/v3', createStravaRateLimiter(clock), createApiRouter(platform));
}
