import { OAUTH_REDIRECT_URL } from '@/domain/connection/oauth-redirect';
import type { AuthBrowser } from '@/services/auth-browser/auth-browser';

/** Approves every authorization at once. `redirectParameters` override those of the redirect. */
export function createFakeAuthBrowser(
  redirectParameters: Record<string, string> = {},
): AuthBrowser {
  return {
    redirectUrl: OAUTH_REDIRECT_URL,
    openAuthSession: (authorizationUrl) => {
      const { searchParams } = new URL(authorizationUrl);
      const query = new URLSearchParams({
        code: 'authorization-code',
        state: searchParams.get('state') ?? '',
        scope: searchParams.get('scope') ?? '',
        ...redirectParameters,
      });
      return Promise.resolve(`${OAUTH_REDIRECT_URL}?${query.toString()}`);
    },
  };
}
