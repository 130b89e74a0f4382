import { attemptAsync } from 'es-toolkit';

import type { PlatformContext } from '../platform-context';

/** Deletes the tokens first, so that they are gone even when the platform is unreachable. */
export async function discardCredentials({ tokenManager, gateway }: PlatformContext) {
  const credentials = await tokenManager.deleteCredentials();
  if (!credentials) return { isRevoked: false };
  const [error] = await attemptAsync(() => gateway.revokeTokens(credentials));
  return { isRevoked: error === null };
}

/** The connection outlasts its records, so an interrupted disconnect can be repeated. */
export async function disconnectPlatform(context: PlatformContext) {
  await context.storage.deleteSource(context.source);
  await context.connectionStore.deleteConnection();
  return discardCredentials(context);
}
