import { openAuthSessionAsync } from 'expo-web-browser';

import { OAUTH_REDIRECT_URL } from '@/domain/connection/oauth-redirect';

import type { AuthBrowser } from './auth-browser';

export const deviceAuthBrowser: AuthBrowser = {
  redirectUrl: OAUTH_REDIRECT_URL,
  openAuthSession: async (authorizationUrl) => {
    const result = await openAuthSessionAsync(authorizationUrl, OAUTH_REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
