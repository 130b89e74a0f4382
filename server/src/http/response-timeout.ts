import type { RequestHandler } from 'express';

import { ApiError, sendError } from './api-error.ts';

/** Bounds a request whose database and provider calls are each slow but inside their own timeouts. */
export function createResponseTimeout(timeoutMilliseconds: number): RequestHandler {
  const message = `The response was not ready within ${timeoutMilliseconds} ms.`;
  return (_request, response, next) => {
    const timer = setTimeout(
      () => sendError(response, new ApiError(504, 'timeout', message)),
      timeoutMilliseconds,
    );
    response.once('close', () => clearTimeout(timer));
    next();
  };
}
