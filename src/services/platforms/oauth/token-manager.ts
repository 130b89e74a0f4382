import { type Credentials, credentialsSchema } from '@ridevane/api-schema/oauth';
import { attemptAsync } from 'es-toolkit';
import pLimit from 'p-limit';

import { PlatformError } from '@/domain/connection/platform-error';

import { deserializeData, serializeData } from '../../storage/stored-format';
import type { PlatformDependencies } from '../platform-context';

/** A request that fails with 401 still counts against the platform's quota. */
const EXPIRY_MARGIN_MILLISECONDS = 60_000;

export type TokenManager = ReturnType<typeof createTokenManager>;

/**
 * A refresh invalidates the previous refresh token, so every operation holds one lock: concurrent
 * requests wait for the first refresh and then read its result.
 */
export function createTokenManager({ source, gateway, secureStore, clock }: PlatformDependencies) {
  const key = `credentials.${source}`;
  const runExclusively = pLimit(1);
  /** Kept after a failed write, because it is then the only valid refresh token. */
  let unsavedCredentials: Credentials | null = null;

  async function readCredentials() {
    // Android rejects the read of a value that it can no longer decrypt, which counts as absent.
    const [, text] = await attemptAsync(() => secureStore.readSecret(key));
    return unsavedCredentials ?? deserializeData(text, credentialsSchema);
  }

  async function writeCredentials(credentials: Credentials) {
    unsavedCredentials = credentials;
    await secureStore.writeSecret(key, serializeData(credentials));
    unsavedCredentials = null;
  }

  function isUsable({ accessToken, expiresAt }: Credentials, rejectedAccessToken?: string) {
    const isExpiring = expiresAt !== null && expiresAt - clock.now() < EXPIRY_MARGIN_MILLISECONDS;
    return !isExpiring && accessToken !== rejectedAccessToken;
  }

  async function getCredentials(rejectedAccessToken?: string) {
    if (unsavedCredentials) await writeCredentials(unsavedCredentials);
    const current = await readCredentials();
    if (current && isUsable(current, rejectedAccessToken)) return current;
    if (!current?.refreshToken) {
      throw new PlatformError('authorization-expired', 'No refresh token is stored.');
    }
    const refreshed = { ...current, ...(await gateway.refreshTokens(current.refreshToken)) };
    await writeCredentials(refreshed);
    return refreshed;
  }

  async function deleteCredentials() {
    const credentials = await readCredentials();
    await secureStore.deleteSecret(key);
    unsavedCredentials = null;
    return credentials;
  }

  return {
    getCredentials: (rejectedAccessToken?: string) =>
      runExclusively(getCredentials, rejectedAccessToken),
    saveCredentials: (credentials: Credentials) => runExclusively(writeCredentials, credentials),
    /** Returns what was deleted, for revocation. */
    deleteCredentials: () => runExclusively(deleteCredentials),
  };
}
