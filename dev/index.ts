import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/bootstrap/create-device-adapters';
import { registerApp } from '@/bootstrap/register-app';
import { systemClock } from '@/services/clock';
import { type Adapters, createServices } from '@/services/services';

import { createFakeEntitlementService } from './entitlement.fake';
import { readDevOptions } from './entry/dev-options';
import { deferStore, prepareInstall } from './entry/prepare-install';
import { createFakeClock } from './fakes/fake-clock';
import { SAMPLE_STORE_LISTING } from './fixtures/store-listing';
import { createPreviewAdapters } from './preview/create-preview-adapters';
import { suppressClickAfterDrag } from './preview/suppress-click-after-drag';

const options = readDevOptions();
const { serverPort, entitlement, mapboxToken, now } = options;
const clock = now === undefined ? systemClock : createFakeClock(now);
const isBrowser = Platform.OS === 'web';
if (isBrowser) suppressClickAfterDrag();

// The server runs on the machine that serves this bundle.
const serverUrl = new URL(
  isBrowser ? location.origin : `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`,
);
serverUrl.port = String(serverPort);

const adapters: Adapters = {
  ...createDeviceAdapters({
    serverUrl: serverUrl.origin,
    mapboxToken,
    storeListing: SAMPLE_STORE_LISTING,
  }),
  ...(isBrowser && createPreviewAdapters()),
  clock,
  entitlementService: createFakeEntitlementService({ clock, state: entitlement }),
};
const keyValueStore = deferStore(adapters.keyValueStore, prepareInstall(adapters, options));

registerApp(createServices({ ...adapters, keyValueStore }));
