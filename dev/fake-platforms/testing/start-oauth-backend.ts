import express from 'express';
import { onTestFinished } from 'vitest';

import { createErrorHandler } from '../../../server/src/http/error-handler.ts';
import { startHttpServer } from '../../../server/src/http/http-server.ts';
import { readJsonBody } from '../../../server/src/http/request-body.ts';
import { createLogger } from '../../../server/src/logger.ts';
import { oauthConfigSchema } from '../../../server/src/oauth/oauth-config.ts';
import { createOAuthRouter } from '../../../server/src/oauth/oauth-router.ts';
import { createFakeClock } from '../../fakes/fake-clock';
import type { FakeAccount } from '../fake-account';
import { startFakePlatforms } from '../start-fake-platforms';

export interface OAuthBackendOptions extends Partial<FakeAccount> {
  /** Overrides of the server's environment variables. */
  environment?: Record<string, string | undefined>;
}

/** Starts both fakes and the server's OAuth router, which needs no database, for one test. */
export async function startOAuthBackend(options: OAuthBackendOptions = {}) {
  const { routes = [], activities = [], environment } = options;
  const clock = createFakeClock(Date.UTC(2027, 5, 15, 8));
  const account = { routes, activities };
  const fakes = await startFakePlatforms({
    clock,
    accounts: { strava: account, rideWithGps: account },
  });
  onTestFinished(fakes.close);

  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const config = oauthConfigSchema.parse({ ...fakes.environment, ...environment });
  const app = express()
    .disable('x-powered-by')
    .use('/v1/oauth', readJsonBody, createOAuthRouter(config))
    .use(createErrorHandler(logger));
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  onTestFinished(server.close);

  const serverUrl = `http://127.0.0.1:${server.port}`;
  return { clock, account, fakes, logLines, serverUrl, stopServer: server.close };
}
