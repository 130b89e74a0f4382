import { expect, test } from 'vitest';

import { redirectSystemPath } from '@/app/+native-intent';
import { OAUTH_REDIRECT_URL } from '@/domain/connection/oauth-redirect';

const NON_SCREEN_URLS = [
  { path: 'ridevane://expo-sharing', expectedPath: '/' },
  { path: 'file:///app/Documents/Inbox/dunes.gpx', expectedPath: '/' },
  { path: 'content://downloads/42', expectedPath: '/' },
  { path: `${OAUTH_REDIRECT_URL}?code=1&state=2`, expectedPath: '/connections' },
];

test.each(NON_SCREEN_URLS)('$path launches the app at $expectedPath', ({ path, expectedPath }) => {
  expect(redirectSystemPath({ path, initial: true })).toBe(expectedPath);
});

test.each(NON_SCREEN_URLS)('$path leaves a running app on its screen', ({ path }) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

test('a link to a screen passes through', () => {
  expect(redirectSystemPath({ path: 'ridevane://settings', initial: false })).toBe(
    'ridevane://settings',
  );
});
