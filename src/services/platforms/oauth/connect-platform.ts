import { PlatformError } from '@/domain/connection/platform-error';

import type { PlatformContext } from '../platform-context';

function parseRedirect(url: string, expectedState: string) {
  const { searchParams } = new URL(url);
  if (searchParams.get('state') !== expectedState) {
    throw new PlatformError('invalid-redirect', 'The redirect has another state than the request.');
  }
  if (searchParams.get('error') === 'access_denied') {
    throw new PlatformError('access-denied', 'The redirect has error=access_denied.');
  }
  const code = searchParams.get('code');
  if (!code) throw new PlatformError('invalid-redirect', 'The redirect has no code.');
  return { code, grantedScope: searchParams.get('scope') ?? '' };
}

/** Runs the OAuth authorization code flow. It stores nothing unless the flow succeeds. */
export async function connectPlatform(
  context: PlatformContext,
): Promise<'connected' | 'cancelled'> {
  const { gateway, authBrowser, tokenManager, connectionStore, generateId } = context;
  const { redirectUrl } = authBrowser;
  const state = generateId();
  const authorizationUrl = await gateway.buildAuthorizationUrl({ redirectUrl, state });
  const resultUrl = await authBrowser.openAuthSession(authorizationUrl);
  if (resultUrl === null) return 'cancelled';

  const { code, grantedScope } = parseRedirect(resultUrl, state);
  const missingPermissions = gateway.findMissingPermissions(grantedScope);
  if (missingPermissions.includes('routes')) {
    throw new PlatformError('missing-scope', `The scope "${grantedScope}" cannot read routes.`);
  }
  await tokenManager.saveCredentials(await gateway.exchangeCode({ code, redirectUrl }));
  await connectionStore.updateConnection({
    status: 'connected',
    missingPermissions,
    lastSyncAt: null,
    syncFailure: null,
  });
  return 'connected';
}
