import { z } from 'zod';

import type { Permission } from '@/domain/connection/connection';
import type { IncrementalTask } from '@/domain/incremental-task';
import { parseRouteFile } from '@/domain/route-file/parse-route-file';

import { activitySchema, convertActivities } from './strava-activities';
import { convertRoutes, routeSchema } from './strava-routes';
import { convertStreams, streamsSchema } from './strava-streams';
import { runInSlices } from '../../scheduling/run-in-slices';
import type { PlatformAdapter } from '../http/platform-adapter';
import type { SendRequest } from '../http/send-request';
import type { PlatformClient } from '../platform-gateway';

const MAX_PAGE_SIZE = 200;

function findMissingPermissions(grantedScope: string): Permission[] {
  const scopes = new Set(grantedScope.split(','));
  const permissions: Permission[] = [];
  if (!scopes.has('read') && !scopes.has('read_all')) permissions.push('routes');
  if (!scopes.has('read_all')) permissions.push('private-routes');
  if (!scopes.has('activity:read') && !scopes.has('activity:read_all')) permissions.push('rides');
  return permissions;
}

function createClient(send: SendRequest, athleteId: string): PlatformClient {
  function createPageFetcher<Item, Entry>(
    url: string,
    itemSchema: z.ZodType<Item>,
    convertItems: (items: Item[]) => IncrementalTask<Entry[]>,
  ) {
    return async (page: number) => {
      const params = { page, per_page: MAX_PAGE_SIZE };
      const items = await send({ url, params, responseSchema: z.array(itemSchema) });
      const entries = await runInSlices(convertItems(items), { priority: 'low' });
      // A short page can precede more results, so only an empty one ends the list.
      return { entries, isLastPage: items.length === 0, totalCount: null };
    };
  }

  // The route's polyline has no elevation, and its GPX export has.
  async function fetchRouteTrack(routeId: string) {
    const gpxBuffer = await send({
      url: `/routes/${routeId}/export_gpx`,
      responseType: 'arraybuffer',
      responseSchema: z.custom<ArrayBuffer>(),
      errorCodes: { 404: 'not-found' },
    });
    const { points } = await runInSlices(parseRouteFile(new Uint8Array(gpxBuffer)));
    return points;
  }

  async function fetchRideTrack(activityId: string) {
    const streams = await send({
      url: `/activities/${activityId}/streams`,
      params: { keys: 'time,latlng,altitude', key_by_type: true },
      responseSchema: streamsSchema,
      errorCodes: { 404: 'not-found' },
    });
    return convertStreams(streams);
  }

  return {
    routes: {
      fetchPage: createPageFetcher(`/athletes/${athleteId}/routes`, routeSchema, convertRoutes),
      fetchTrack: fetchRouteTrack,
    },
    rides: {
      fetchPage: createPageFetcher('/athlete/activities', activitySchema, convertActivities),
      fetchTrack: fetchRideTrack,
    },
  };
}

export const stravaAdapter: PlatformAdapter = {
  provider: 'strava',
  authorizationPath: '/oauth/mobile/authorize',
  authorizationParameters: {
    // Without activity:read_all, streams lack the points in privacy zones.
    scope: 'read,read_all,activity:read_all',
    // A rider who withheld a scope sees the choice again when reconnecting.
    approval_prompt: 'force',
  },
  findMissingPermissions,
  createClient,
};
