import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';

import { ApiError } from './api-error.ts';
import { MILLISECONDS_PER_MINUTE } from '../clock.ts';

/** Counts by client address in this process's memory, so that no address reaches the database. */
export function createRateLimiter(requestsPerMinute: number, logger: Logger): RequestHandler {
  const message = `The limit of ${requestsPerMinute} requests a minute for each client is exceeded.`;
  const logWarning = (error: unknown) =>
    logger.warn({ error }, 'The rate limiter reported a problem. Check TRUSTED_PROXY_COUNT.');
  return rateLimit({
    windowMs: MILLISECONDS_PER_MINUTE,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    logger: { warn: logWarning, error: logWarning },
    handler: (_request, _response, next) => next(new ApiError(429, 'rate_limited', message)),
  });
}
