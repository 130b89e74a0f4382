import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';

import { deviceAuthBrowser } from './device-auth-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://platform.test/oauth/authorize';

test("a session waits for the app's own redirect URL and returns it", async () => {
  const url = 'ridevane://localhost/oauth?code=1';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });

  expect(await deviceAuthBrowser.openAuthSession(AUTHORIZATION_URL)).toBe(url);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZATION_URL,
    'ridevane://localhost/oauth',
  );
});

test.each(['cancel', 'dismiss'])('the result %s gives null', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  expect(await deviceAuthBrowser.openAuthSession(AUTHORIZATION_URL)).toBeNull();
});

test('a phone without a browser gives a named error', async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error('No matching activity.'));

  await expect(deviceAuthBrowser.openAuthSession(AUTHORIZATION_URL)).rejects.toMatchObject({
    code: 'browser-unavailable',
  });
});
