import { randomUUID } from 'node:crypto';

import { OAUTH_REDIRECT_URL } from '@/domain/connection/oauth-redirect';
import type { PlatformSource } from '@/domain/library/library-record';
import type { AuthBrowser } from '@/services/auth-browser/auth-browser';
import { createHttpGateways } from '@/services/platforms/http/http-gateways';
import { createPlatformServices } from '@/services/platforms/platform-services';
import type { Stores } from '@/services/storage/storage-context';

import { type OAuthBackendOptions, startOAuthBackend } from './start-oauth-backend';
import { submitConsent } from './submit-consent';
import { createMemorySecureStore } from '../../fakes/memory-secure-store';
import { createMemoryStorage } from '../../fakes/memory-storage';
import { createMemoryStores } from '../../fakes/memory-stores';

/** The app's real clients and storage, with the real OAuth router, against the HTTP fakes. */
export async function startHarness(source: PlatformSource, options?: OAuthBackendOptions) {
  const backend = await startOAuthBackend(options);
  const { clock, fakes, serverUrl } = backend;
  const fake = source === 'activity' ? fakes.strava : fakes.rideWithGps;
  const initialStores = createMemoryStores();
  const secureStore = createMemorySecureStore();
  const authBrowser: AuthBrowser = {
    redirectUrl: OAUTH_REDIRECT_URL,
    openAuthSession: submitConsent,
  };

  /** Calling it again simulates a restart. */
  function createApp(stores: Stores = initialStores) {
    const storage = createMemoryStorage({ clock, stores });
    const { connections, trackDownloader } = createPlatformServices({
      gateways: createHttpGateways(serverUrl),
      keyValueStore: stores.keyValueStore,
      generateId: randomUUID,
      authBrowser,
      secureStore,
      storage,
      clock,
    });

    async function findRoute(name: string) {
      const routes = await storage.routes.listRecords();
      return routes.find((route) => route.name === name);
    }

    return {
      storage,
      connections,
      trackDownloader,
      connection: connections[source],
      findRoute,
      openRoute: async (name: string) => {
        const route = await findRoute(name);
        return route && storage.routes.loadTrack(route.id, trackDownloader.downloadRouteGeometry);
      },
      listNames: async (repositoryName: 'routes' | 'rides') => {
        const records = await storage[repositoryName].listRecords();
        return records.map(({ name }) => name);
      },
    };
  }

  const countRequests = (path: string) => fake.requests.filter((url) => url.includes(path)).length;
  const adapters = { ...initialStores, secureStore, authBrowser };
  return { ...backend, ...adapters, ...createApp(), fake, createApp, countRequests };
}

/** A harness that is connected and has not synced. */
export async function startConnectedHarness(source: PlatformSource, options?: OAuthBackendOptions) {
  const harness = await startHarness(source, options);
  await harness.connection.connect();
  harness.fake.requests = [];
  return harness;
}

export async function startSyncedHarness(source: PlatformSource, options?: OAuthBackendOptions) {
  const harness = await startConnectedHarness(source, options);
  await harness.connection.sync();
  harness.fake.requests = [];
  return harness;
}
