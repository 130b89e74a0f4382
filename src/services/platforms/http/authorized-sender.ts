import { getPlatformErrorCode } from '@/domain/connection/platform-error';

import { type HttpRequest, sendRequest, type SendRequest } from './send-request';
import type { PlatformSession } from '../platform-gateway';

/** Sends requests with the bearer token. After a 401 it refreshes and repeats the request once. */
export function createAuthorizedSender(
  baseURL: string,
  { getCredentials, signal }: PlatformSession,
): SendRequest {
  function sendWithToken<Body>(request: HttpRequest<Body>, accessToken: string) {
    return sendRequest({
      ...request,
      baseURL,
      signal,
      // Without no-store, the system's HTTP cache would keep a copy that no purge reaches.
      headers: { Authorization: `Bearer ${accessToken}`, 'Cache-Control': 'no-store' },
      errorCodes: { 401: 'authorization-expired', ...request.errorCodes },
    });
  }

  return async (request) => {
    const { accessToken } = await getCredentials();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (getPlatformErrorCode(error) !== 'authorization-expired') throw error;
      const refreshed = await getCredentials(accessToken);
      return sendWithToken(request, refreshed.accessToken);
    }
  };
}
