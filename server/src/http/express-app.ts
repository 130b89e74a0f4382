import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { ApiError } from './api-error.ts';
import { createErrorHandler } from './error-handler.ts';
import { createRateLimiter } from './rate-limiter.ts';
import { readJsonBody } from './request-body.ts';
import { createResponseTimeout } from './response-timeout.ts';
import type { Config } from '../config.ts';

/** The app's timeout is 10 s. */
const RESPONSE_TIMEOUT_MILLISECONDS = 9000;
/** A 64 kB window. The default of 4 MB would be allocated for each response in progress. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_LGWIN]: 16 } };

interface ExpressAppOptions {
  config: Config;
  logger: Logger;
  checkReadiness: () => Promise<unknown>;
  routersByPath: Record<string, Router>;
}

export function createExpressApp(options: ExpressAppOptions): Express {
  const { config, logger, checkReadiness, routersByPath } = options;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // No response is cacheable, so hashing each body would be wasted work.
  app.set('etag', false);
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Phones test their connectivity on /health, so it depends on no database and has no rate limit.
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE, logger));
  app.use(readJsonBody, createResponseTimeout(RESPONSE_TIMEOUT_MILLISECONDS));
  app.use(compression({ brotli: BROTLI_OPTIONS }));
  app.get('/ready', async (_request, response) => {
    await checkReadiness();
    response.json({ status: 'ok' });
  });
  for (const [path, router] of Object.entries(routersByPath)) app.use(path, router);
  app.use(() => {
    throw new ApiError(404, 'not_found', 'No such endpoint.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
