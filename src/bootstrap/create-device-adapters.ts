import { clearData } from '@rnmapbox/maps';
import { randomUUID } from 'expo-crypto';
import { SymbolView } from 'expo-symbols';

import { createMapboxRouteMap } from '@/components/map/create-mapbox-route-map';
import type { AppConfig } from '@/services/app-config/read-app-config';
import { deviceAuthBrowser } from '@/services/auth-browser/device-auth-browser';
import { systemClock } from '@/services/clock';
import { deviceEntitlementService } from '@/services/entitlement/device-entitlement-service';
import { createHttpForecastClient } from '@/services/forecast/http-forecast-client';
import { createDeviceNetworkMonitor } from '@/services/network/device-network-monitor';
import { createHttpGateways } from '@/services/platforms/http/http-gateways';
import { deviceRegionService } from '@/services/region/device-region-service';
import { deviceRouteFileSource } from '@/services/route-file-source/device-route-file-source';
import { deviceSecureStore } from '@/services/secure-store/device-secure-store';
import type { Adapters } from '@/services/services';
import { deviceImageSharer } from '@/services/sharing/device-image-sharer';
import { deviceFileStore } from '@/services/storage/device/device-file-store';
import { deviceKeyValueStore } from '@/services/storage/device/device-key-value-store';

export function createDeviceAdapters({
  serverUrl,
  mapboxToken,
  storeListing,
}: AppConfig): Adapters {
  return {
    authBrowser: deviceAuthBrowser,
    clearMapCache: clearData,
    clock: systemClock,
    entitlementService: deviceEntitlementService,
    fileStore: deviceFileStore,
    forecastClient: createHttpForecastClient(serverUrl),
    gateways: createHttpGateways(serverUrl),
    generateId: randomUUID,
    imageSharer: deviceImageSharer,
    keyValueStore: deviceKeyValueStore,
    networkMonitor: createDeviceNetworkMonitor(serverUrl),
    regionService: deviceRegionService,
    routeFileSource: deviceRouteFileSource,
    secureStore: deviceSecureStore,
    storeListing,
    RouteMap: createMapboxRouteMap(mapboxToken),
    SymbolView,
  };
}
