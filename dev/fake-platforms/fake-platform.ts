import type { RequestHandler } from 'express';

import type { FakeAccount } from './fake-account';
import type { AuthorizationServer } from './oauth/authorization-server';

/** The state of one fake platform, which tests inspect and change. */
export interface FakePlatform {
  account: FakeAccount;
  authorization: AuthorizationServer;
  /** The path and query of every request, in order of arrival. */
  requests: string[];
  /** Runs before each request. A status fails the request, and a pending promise delays it. */
  interceptRequest?: (url: string) => Promise<number | undefined> | number | undefined;
}

/** Records each request, and fails it with `createErrorBody` if a test or the consent page asks. */
export function createInterceptor(
  platform: FakePlatform,
  createErrorBody: (status: number) => object,
): RequestHandler {
  return async (request, response, next) => {
    platform.requests.push(request.url);
    const status =
      (await platform.interceptRequest?.(request.url)) ??
      platform.authorization.findGrantByHeader(request.headers.authorization)?.failureStatus;
    if (status) response.status(status).json(createErrorBody(status));
    else next();
  };
}
