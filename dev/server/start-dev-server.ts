import cors from 'cors';
import express from 'express';
import { Client, DatabaseError } from 'pg';
import type { DestinationStream } from 'pino';
import { z } from 'zod';

import { createApplication } from '../../server/src/application.ts';
import type { Clock } from '../../server/src/clock.ts';
import { type Environment, parseConfig } from '../../server/src/config.ts';
import { type HttpServer, startHttpServer } from '../../server/src/http/http-server.ts';
import { createLogger } from '../../server/src/logger.ts';
import { describeDatabaseError } from '../database/describe-database-error';
import { SetupError } from '../stack/setup-error';

interface DevServerOptions {
  environment: Environment;
  clock: Clock;
  logDestination?: DestinationStream;
}

/** A failed migration, whose PostgreSQL error is wrapped by TypeORM and then by the server. */
const migrationErrorSchema = z.object({
  cause: z.object({ driverError: z.instanceof(DatabaseError) }),
});

function explainStartupError(error: unknown, databaseUrl: string): never {
  const { data } = migrationErrorSchema.safeParse(error);
  if (!data) throw error;
  throw new SetupError(describeDatabaseError(data.cause.driverError, new Client(databaseUrl)));
}

/** The server's development entry: the production application, plus CORS for the browser preview. */
export async function startDevServer(options: DevServerOptions): Promise<HttpServer> {
  await using resources = new AsyncDisposableStack();
  const config = parseConfig(options.environment);
  const logger = createLogger(config.LOG_LEVEL, options.logDestination);
  const application = await createApplication({ config, logger, clock: options.clock }).catch(
    (error: unknown) => explainStartupError(error, config.DATABASE_URL),
  );
  resources.defer(application.close);

  const app = express().disable('x-powered-by').use(cors(), application.handler);
  const server = await startHttpServer(app, { port: config.PORT, host: config.HOST });
  resources.defer(server.close);

  const startedResources = resources.move();
  return { port: server.port, close: () => startedResources.disposeAsync() };
}
