import type { Adapters } from '@/services/services';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { createStorage } from '@/services/storage/storage';

import type { DevOptions } from './dev-options';
import { saveGeneratedRoutes } from '../sample-routes/save-generated-routes';
import { saveSampleRoutes } from '../sample-routes/save-sample-routes';

/** In the secure store, because "Delete all data" must not bring the samples back. */
const INSTALL_ID_KEY = 'dev-install-id';

/** Empties storage for a new `installId`. Without one, the first launch gets the sample routes. */
export async function prepareInstall(
  adapters: Adapters,
  { installId, generatedRouteCount }: DevOptions,
): Promise<void> {
  const storage = createStorage(adapters);
  const previousInstallId = await adapters.secureStore.readSecret(INSTALL_ID_KEY);
  if (installId !== '' && installId !== previousInstallId) {
    await storage.deleteAll();
  } else if (previousInstallId === null) {
    await (generatedRouteCount === undefined
      ? saveSampleRoutes(storage)
      : saveGeneratedRoutes(storage, generatedRouteCount));
    await storage.settings.updateValue((settings) => ({
      ...settings,
      isOnboardingCompleted: true,
    }));
  }
  await adapters.secureStore.writeSecret(INSTALL_ID_KEY, installId || 'default');
}

/** Holds back every operation of `store` until `preparation` has finished. */
export function deferStore(store: KeyValueStore, preparation: Promise<void>): KeyValueStore {
  return {
    listKeys: () => preparation.then(store.listKeys),
    readValues: (keys) => preparation.then(() => store.readValues(keys)),
    writeEntries: (entries) => preparation.then(() => store.writeEntries(entries)),
    deleteKeys: (keys) => preparation.then(() => store.deleteKeys(keys)),
  };
}
