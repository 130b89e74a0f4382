import pLimit from 'p-limit';

import { isAuthorized } from '@/domain/connection/connection';
import { getPlatformErrorCode, PlatformError } from '@/domain/connection/platform-error';
import { isSyncDue } from '@/domain/connection/sync-policy';
import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';

import { createConnectionStore } from './connection-store';
import { connectPlatform } from './oauth/connect-platform';
import { discardCredentials, disconnectPlatform } from './oauth/disconnect-platform';
import { createTokenManager } from './oauth/token-manager';
import type { PlatformDependencies } from './platform-context';
import type { PlatformClient } from './platform-gateway';
import { downloadRecording, downloadRouteGeometry } from './sync/download-tracks';
import { syncPlatform } from './sync/sync-platform';
import { createSingleFlight } from '../scheduling/single-flight';

/** Calls made while `operation` is pending share its result, so a double tap acts once. */
function coalesceCalls<Result>(operation: () => Promise<Result>) {
  const runSingleFlight = createSingleFlight<Result>();
  return () => runSingleFlight('operation', operation);
}

export type PlatformConnection = ReturnType<typeof createPlatformConnection>;

/** One platform. Connecting, syncing and disconnecting hold one lock, so they never overlap. */
export function createPlatformConnection(dependencies: PlatformDependencies) {
  const { source, gateway, clock } = dependencies;
  const connectionStore = createConnectionStore(dependencies);
  const tokenManager = createTokenManager(dependencies);
  const context = { ...dependencies, connectionStore, tokenManager };
  const { readConnection, updateConnection } = connectionStore;
  const runExclusively = pLimit(1);
  let abortController = new AbortController();

  async function maintainConnection(canSync: boolean) {
    const connection = await readConnection();
    // The iOS keychain outlives the app, so a new install can find the tokens of the previous one.
    if (connection.status === 'disconnected') await discardCredentials(context);
    if (canSync && isSyncDue(connection, source, clock.now())) {
      await syncPlatform(context, abortController.signal);
    }
  }

  async function runDownload<Track>(download: (client: PlatformClient) => Promise<Track>) {
    const { signal } = abortController;
    if (!isAuthorized(await readConnection())) {
      throw new PlatformError('authorization-expired', `Source "${source}" is not authorized.`);
    }
    try {
      const { getCredentials } = tokenManager;
      return await download(await gateway.createClient({ getCredentials, signal }));
    } catch (error) {
      if (!signal.aborted && getPlatformErrorCode(error) === 'authorization-expired') {
        await updateConnection({ status: 'expired' });
      }
      throw error;
    }
  }

  return {
    readConnection,
    subscribe: connectionStore.subscribe,
    getProgress: connectionStore.getProgress,
    subscribeToProgress: connectionStore.subscribeToProgress,
    checkAvailability: gateway.checkAvailability,

    connect: coalesceCalls(() => runExclusively(connectPlatform, context)),
    sync: coalesceCalls(() => runExclusively(() => syncPlatform(context, abortController.signal))),
    /** Discards the tokens of a previous install, and syncs if `canSync` and a sync is due. */
    maintainConnection: ({ canSync }: { canSync: boolean }) =>
      runExclusively(maintainConnection, canSync),
    disconnect: coalesceCalls(() => {
      abortController.abort();
      return runExclusively(() =>
        disconnectPlatform(context).finally(() => {
          abortController = new AbortController();
        }),
      );
    }),

    downloadRouteGeometry: (route: Route) =>
      runDownload((client) => downloadRouteGeometry(context, client, route)),
    downloadRecording: (ride: Ride) =>
      runDownload((client) => downloadRecording(context, client, ride)),
  };
}
