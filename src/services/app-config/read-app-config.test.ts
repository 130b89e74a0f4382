import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readAppConfig } from './read-app-config';

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://ridevane.example/');
  vi.stubEnv('EXPO_PUBLIC_MAPBOX_TOKEN', 'pk.test');
});
afterEach(() => vi.unstubAllEnvs());

test('removes a trailing slash from the server address', () => {
  expect(readAppConfig().serverUrl).toBe('https://ridevane.example');
});

test('reads the prices from the environment', () => {
  vi.stubEnv('EXPO_PUBLIC_CURRENCY', 'GBP');
  vi.stubEnv('EXPO_PUBLIC_WEEKLY_PRICE', '2.49');
  vi.stubEnv('EXPO_PUBLIC_YEARLY_PRICE', '35');

  expect(readAppConfig().storeListing).toMatchObject({
    currency: 'GBP',
    prices: { weekly: 2.49, yearly: 35 },
  });
});

test('an empty optional variable counts as unset', () => {
  vi.stubEnv('EXPO_PUBLIC_TERMS_URL', '');

  expect(readAppConfig().storeListing.termsUrl).toBeNull();
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', ''],
  ['EXPO_PUBLIC_SERVER_URL', 'http://localhost:8787'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', ''],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.test'],
  ['EXPO_PUBLIC_CURRENCY', '€'],
  ['EXPO_PUBLIC_YEARLY_PRICE', 'free'],
])('refuses %s="%s" and names the variable', (name, value) => {
  vi.stubEnv(name, value);

  expect(readAppConfig).toThrow(name);
});
