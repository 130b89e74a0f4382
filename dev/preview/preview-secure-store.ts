import { createStore, del, get, set } from 'idb-keyval';

import type { SecureStore } from '@/services/secure-store/secure-store';

const store = createStore('ridevane-secrets', 'entries');

/** The browser has no keychain. This only ever holds the tokens of the fake platforms. */
export const previewSecureStore: SecureStore = {
  readSecret: async (key) => (await get<string>(key, store)) ?? null,
  writeSecret: (key, value) => set(key, value, store),
  deleteSecret: (key) => del(key, store),
};
