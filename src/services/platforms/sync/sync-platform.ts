import { isAuthorized } from '@/domain/connection/connection';
import { getPlatformErrorCode } from '@/domain/connection/platform-error';
import { selectRoutesToPrefetch } from '@/domain/connection/sync-policy';
import type { Route } from '@/domain/library/route';
import { RouteImportError } from '@/domain/route/route-import-error';

import { downloadRouteGeometry } from './download-tracks';
import { syncRideList, syncRouteList } from './sync-lists';
import type { PlatformContext } from '../platform-context';
import type { PlatformClient } from '../platform-gateway';

function isRouteSpecific(error: unknown) {
  const code = getPlatformErrorCode(error);
  return error instanceof RouteImportError || code === 'not-found' || code === 'not-cycling';
}

async function prefetchRouteTracks(context: PlatformContext, client: PlatformClient) {
  const { source, storage, connectionStore, clock } = context;
  const routes = selectRoutesToPrefetch(await storage.routes.listRecords(), source, clock.now());
  const downloadTrack = (route: Route) => downloadRouteGeometry(context, client, route);
  for (const [completedCount, route] of routes.entries()) {
    connectionStore.setProgress({ phase: 'tracks', completedCount, totalCount: routes.length });
    try {
      // loadTrack skips a route that the rider has opened meanwhile, but never renews a track.
      await (route.track === null
        ? storage.routes.loadTrack(route.id, downloadTrack)
        : storage.routes.saveTrack(route.id, await downloadTrack(route)));
    } catch (error) {
      if (!isRouteSpecific(error)) throw error;
    }
  }
}

/** Stores the outcome in the connection, and also rejects on a failure. An abort is no failure. */
export async function syncPlatform(context: PlatformContext, signal: AbortSignal): Promise<void> {
  const { gateway, tokenManager, connectionStore, clock } = context;
  if (!isAuthorized(await connectionStore.readConnection())) return;

  connectionStore.setProgress({ phase: 'routes', completedCount: 0, totalCount: null });
  try {
    const { getCredentials } = tokenManager;
    const client = await gateway.createClient({ getCredentials, signal });
    await syncRouteList(context, client);
    await syncRideList(context, client);
    await prefetchRouteTracks(context, client);
    await connectionStore.updateConnection({
      status: 'connected',
      lastSyncAt: clock.now(),
      syncFailure: null,
    });
  } catch (error) {
    if (signal.aborted) return;
    const code = getPlatformErrorCode(error);
    await connectionStore.updateConnection({
      status: code === 'authorization-expired' ? 'expired' : 'error',
      syncFailure: { code, failedAt: clock.now() },
    });
    throw error;
  } finally {
    connectionStore.setProgress(null);
  }
}
