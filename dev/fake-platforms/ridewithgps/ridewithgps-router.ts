import { orderBy, round } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';

import type { Clock } from '@/services/clock';

import { createRideWithGpsOAuthRouter } from './ridewithgps-oauth-router';
import { ACCOUNT_ID, type FakeRoute, selectPage, summarizeTrack } from '../fake-account';
import { createInterceptor, type FakePlatform } from '../fake-platform';

const pageQuerySchema = z.object({
  page: z.coerce.number().min(1).default(1),
  page_size: z.coerce.number().min(20).max(200).default(20),
});

const createErrorBody = (status: number) => ({
  errors: [status === 401 ? 'Failed to authenticate the request' : `Status ${status}`],
});

function serializeSummary(route: FakeRoute) {
  const { distanceM, ascentM } = summarizeTrack(route.points);
  const timestamp = new Date(route.updatedAt).toISOString();
  return {
    id: Number(route.id),
    user_id: ACCOUNT_ID,
    name: route.name,
    description: null,
    distance: distanceM,
    elevation_gain: ascentM,
    visibility: route.isPrivate ? 'private' : 'public',
    archived: route.isArchived ?? null,
    // The API writes timestamps in both forms.
    created_at: timestamp,
    updated_at: timestamp.replace('Z', '+00:00'),
  };
}

function serializeDetail(route: FakeRoute) {
  const trackPoints = route.points.map(({ lat, lon, elevationM }) => ({
    x: round(lon, 6),
    y: round(lat, 6),
    e: round(elevationM ?? 0, 1),
  }));
  return {
    ...serializeSummary(route),
    activity_types: [route.isHike ? 'walking:hiking' : 'cycling:road'],
    // A track point can lack coordinates.
    track_points: [{ d: 0 }, ...trackPoints],
    course_points: [{ ...trackPoints[1], t: 'Left' }],
  };
}

function createApiRouter({ account, authorization }: FakePlatform) {
  return Router()
    .use((request, response, next) => {
      if (authorization.findGrantByHeader(request.headers.authorization)) next();
      else response.status(401).json(createErrorBody(401));
    })
    .get('/routes.json', (request, response) => {
      const { page, page_size: pageSize } = pageQuerySchema.parse(request.query);
      const routes = orderBy(account.routes, ['updatedAt'], ['desc']);
      const pagination = {
        record_count: routes.length,
        page_count: Math.ceil(routes.length / pageSize),
        page_size: pageSize,
      };
      const summaries = selectPage(routes, page, pageSize).map(serializeSummary);
      response.json({ routes: summaries, meta: { pagination } });
    })
    .get('/routes/:id.json', (request, response) => {
      const route = account.routes.find(({ id }) => id === request.params.id);
      if (route) response.json({ route: serializeDetail(route) });
      else response.status(404).json(createErrorBody(404));
    });
}

export function createRideWithGpsRouter(platform: FakePlatform, clock: Clock) {
  return Router()
    .use(createInterceptor(platform, createErrorBody))
    .use('/oauth', createRideWithGpsOAuthRouter(platform.authorization, clock))
    .use('/api/v1', createApiRouter(platform));
}
