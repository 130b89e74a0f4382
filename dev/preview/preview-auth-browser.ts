import { attempt, delay } from 'es-toolkit';

import type { AuthBrowser } from '@/services/auth-browser/auth-browser';

const POLL_INTERVAL_MILLISECONDS = 100;

/** A static page, because any other path would start a second copy of the app in the popup. */
const getRedirectUrl = () => `${globalThis.location.origin}/oauth-redirect.html`;

export const previewAuthBrowser: AuthBrowser = {
  get redirectUrl() {
    return getRedirectUrl();
  },
  openAuthSession: async (authorizationUrl) => {
    const popup = globalThis.open(authorizationUrl, '_blank', 'width=420,height=680');
    while (popup && !popup.closed) {
      // Reading the location throws until the popup is back on this origin.
      const [, url] = attempt(() => popup.location.href);
      if (url?.startsWith(getRedirectUrl())) {
        popup.close();
        return url;
      }
      await delay(POLL_INTERVAL_MILLISECONDS);
    }
    return null;
  },
};
