import type { SymbolViewProps } from 'expo-symbols';
import pLimit from 'p-limit';
import type { ComponentType } from 'react';

import type { StoreListing } from '@/domain/entitlement/store-listing';
import type { PlatformSource } from '@/domain/library/library-record';
import type { RouteMapProps } from '@/domain/wind-map/wind-map';

import type { AuthBrowser } from './auth-browser/auth-browser';
import type { EntitlementService } from './entitlement/entitlement-service';
import type { ForecastClient } from './forecast/forecast-client';
import { createForecastRefresher } from './forecast/forecast-refresher';
import type { NetworkMonitor } from './network/network-monitor';
import type { PlatformGateway } from './platforms/platform-gateway';
import { createPlatformServices } from './platforms/platform-services';
import type { RegionService } from './region/region-service';
import type { RouteFileSource } from './route-file-source/route-file-source';
import type { SecureStore } from './secure-store/secure-store';
import type { ImageSharer } from './sharing/image-sharer';
import { createStorage } from './storage/storage';
import type { StorageDependencies } from './storage/storage-context';

/** Everything outside the app's own logic. An entry point supplies one of each. */
export interface Adapters extends StorageDependencies {
  authBrowser: AuthBrowser;
  /** Deletes cached map tiles, which show where the rider looked. */
  clearMapCache: () => Promise<void>;
  entitlementService: EntitlementService;
  forecastClient: ForecastClient;
  gateways: Record<PlatformSource, PlatformGateway>;
  imageSharer: ImageSharer;
  networkMonitor: NetworkMonitor;
  regionService: RegionService;
  routeFileSource: RouteFileSource;
  secureStore: SecureStore;
  storeListing: StoreListing;
  RouteMap: ComponentType<RouteMapProps>;
  SymbolView: ComponentType<SymbolViewProps>;
}

export function createServices(adapters: Adapters) {
  const storage = createStorage(adapters);
  return {
    ...adapters,
    ...createPlatformServices({ ...adapters, storage }),
    storage,
    forecastRefresher: createForecastRefresher(storage, adapters.forecastClient),
    // One route at a time for each priority, which bounds the tracks in memory.
    scoringQueues: { high: pLimit(1), low: pLimit(1) },
  };
}

export type Services = ReturnType<typeof createServices>;
