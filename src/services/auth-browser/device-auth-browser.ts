import { openAuthSessionAsync } from 'expo-web-browser';

import { OAUTH_REDIRECT_URL } from '@/domain/connection/oauth-redirect';
import { PlatformError } from '@/domain/connection/platform-error';

import type { AuthBrowser } from './auth-browser';

export const deviceAuthBrowser: AuthBrowser = {
  redirectUrl: OAUTH_REDIRECT_URL,
  openAuthSession: async (authorizationUrl) => {
    const result = await openAuthSessionAsync(authorizationUrl, OAUTH_REDIRECT_URL).catch(() => {
      throw new PlatformError('browser-unavailable', 'openAuthSessionAsync failed.');
    });
    return result.type === 'success' ? result.url : null;
  },
};
