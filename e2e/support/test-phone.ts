import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createMapboxRouteMap } from '@/components/map/create-mapbox-route-map';
import type { EntitlementState } from '@/domain/entitlement/entitlement';
import type { Settings } from '@/domain/library/settings';
import type { Region } from '@/domain/units/region';
import { type Adapters, createServices } from '@/services/services';
import { createFakeEntitlementService } from '@dev/entitlement.fake';
import { createFakeAuthBrowser } from '@dev/fakes/fake-auth-browser';
import { createFakeClock } from '@dev/fakes/fake-clock';
import { createFakeImageSharer } from '@dev/fakes/fake-image-sharer';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { createFakeRegionService } from '@dev/fakes/fake-region-service';
import { createFakeRouteFileSource } from '@dev/fakes/fake-route-file-source';
import { createMemorySecureStore } from '@dev/fakes/memory-secure-store';
import { createMemoryStores } from '@dev/fakes/memory-stores';
import { createStubForecastClient, type StubWeather } from '@dev/fakes/stub-forecast-client';
import { createStubGateways } from '@dev/fakes/stub-platform-gateways';
import { SAMPLE_STORE_LISTING } from '@dev/fixtures/store-listing';

/** Tuesday 15 June 2027, 09:30 in Amsterdam, so the default start is 10:00. */
export const TEST_NOW = Date.parse('2027-06-15T07:30:00Z');

export interface TestPhoneOptions {
  now?: number;
  /** Overrides of a neutral day: no wind or rain, 16 °C. */
  weather?: StubWeather;
  entitlement?: EntitlementState;
  region?: Partial<Region>;
  settings?: Partial<Settings>;
  adapters?: Partial<Adapters>;
}

/** The real services over fake adapters. By default the rider is past onboarding and in a trial. */
export async function createTestPhone({ now = TEST_NOW, ...options }: TestPhoneOptions = {}) {
  const clock = createFakeClock(now);
  const adapters = {
    ...createMemoryStores(),
    authBrowser: createFakeAuthBrowser(),
    clearMapCache: jest.fn(() => Promise.resolve()),
    clock,
    entitlementService: createFakeEntitlementService({ clock, state: options.entitlement }),
    forecastClient: createStubForecastClient({ clock, weather: options.weather }),
    gateways: createStubGateways(),
    generateId: randomUUID,
    imageSharer: createFakeImageSharer(),
    networkMonitor: createFakeNetworkMonitor(),
    regionService: createFakeRegionService(options.region),
    routeFileSource: createFakeRouteFileSource(),
    secureStore: createMemorySecureStore(),
    storeListing: SAMPLE_STORE_LISTING,
    RouteMap: createMapboxRouteMap('pk.test'),
    SymbolView: View,
    ...options.adapters,
  };
  const phone = { ...createServices(adapters), ...adapters };
  await phone.storage.settings.updateValue((settings) => ({
    ...settings,
    isOnboardingCompleted: true,
    ...options.settings,
  }));
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export function failRecordWrites({ keyValueStore }: TestPhone) {
  jest.spyOn(keyValueStore, 'writeEntries').mockRejectedValue(new Error('The disk is full.'));
}
