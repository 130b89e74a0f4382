import { PlatformError } from '@/domain/connection/platform-error';

import { convertTrackPoints, isCyclingRoute, routeDetailSchema } from './ridewithgps-route-detail';
import { convertRoutePage, routePageSchema } from './ridewithgps-route-list';
import { runInSlices } from '../../scheduling/run-in-slices';
import type { PlatformAdapter } from '../http/platform-adapter';
import type { SendRequest } from '../http/send-request';
import type { PlatformClient } from '../platform-gateway';

const MAX_PAGE_SIZE = 200;

function createClient(send: SendRequest): PlatformClient {
  async function fetchPage(page: number) {
    const params = { page, page_size: MAX_PAGE_SIZE };
    const body = await send({ url: '/routes.json', params, responseSchema: routePageSchema });
    return convertRoutePage(body, page);
  }

  async function fetchTrack(routeId: string) {
    const { route } = await send({
      url: `/routes/${routeId}.json`,
      responseSchema: routeDetailSchema,
      // 403 means that this route is not visible, not that the token is invalid.
      errorCodes: { 403: 'not-found', 404: 'not-found' },
    });
    if (!isCyclingRoute(route)) {
      throw new PlatformError('not-cycling', 'activity_types has no cycling type.');
    }
    return runInSlices(convertTrackPoints(route));
  }

  return { routes: { fetchPage, fetchTrack }, rides: null };
}

export const rideWithGpsAdapter: PlatformAdapter = {
  provider: 'ridewithgps',
  authorizationPath: '/oauth/authorize',
  authorizationParameters: {},
  // The platform has a single scope.
  findMissingPermissions: () => [],
  createClient,
};
