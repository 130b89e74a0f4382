import { expect, jest, test } from '@jest/globals';
import { setItemAsync } from 'expo-secure-store';

import { deviceSecureStore } from './device-secure-store';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a secret is readable until it is deleted', async () => {
  await deviceSecureStore.writeSecret('key', 'value');
  expect(await deviceSecureStore.readSecret('key')).toBe('value');

  await deviceSecureStore.deleteSecret('key');
  expect(await deviceSecureStore.readSecret('key')).toBeNull();
});

test('a secret stays on this device and is writable while the screen is locked', async () => {
  await deviceSecureStore.writeSecret('key', 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
