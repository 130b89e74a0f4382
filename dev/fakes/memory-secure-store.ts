import type { SecureStore } from '@/services/secure-store/secure-store';

/** `entries` lets a test inspect what is stored. */
export function createMemorySecureStore(): SecureStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    readSecret: (key) => Promise.resolve(entries.get(key) ?? null),
    writeSecret: (key, value) => {
      entries.set(key, value);
      return Promise.resolve();
    },
    deleteSecret: (key) => {
      entries.delete(key);
      return Promise.resolve();
    },
  };
}
