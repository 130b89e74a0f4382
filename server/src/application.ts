import type { Express } from 'express';
import type { Logger } from 'pino';

import { createCellStore } from './cache/cell-store.ts';
import { type Clock, MILLISECONDS_PER_MINUTE } from './clock.ts';
import type { Config } from './config.ts';
import { openDatabase } from './database/database.ts';
import { createClientQuotas } from './forecast/client-quota.ts';
import { createForecastRouter } from './forecast/forecast-router.ts';
import { createForecastService } from './forecast/forecast-service.ts';
import { createExpressApp } from './http/express-app.ts';
import { createOAuthRouter } from './oauth/oauth-router.ts';
import { createOpenMeteoClient } from './open-meteo/open-meteo-client.ts';
import { createUpstreamBudget } from './open-meteo/upstream-budget.ts';

const PURGE_INTERVAL_MILLISECONDS = 10 * MILLISECONDS_PER_MINUTE;

interface ApplicationOptions {
  config: Config;
  logger: Logger;
  clock: Clock;
}

interface Application {
  handler: Express;
  close: () => Promise<void>;
}

/** Connects to PostgreSQL, migrates it and assembles the server. The entry point listens. */
export async function createApplication(options: ApplicationOptions): Promise<Application> {
  const { config, logger, clock } = options;
  const database = await openDatabase(config.DATABASE_URL, logger);
  const store = createCellStore(database, clock);
  const budget = createUpstreamBudget(database, clock, config.DAILY_UPSTREAM_BUDGET);
  const client = createOpenMeteoClient({ config, budget, clock });
  const forecastService = createForecastService({ client, store, clock, logger });
  const getClientQuota = createClientQuotas(clock, config.DAILY_CLIENT_QUOTA);

  async function purgeExpiredRows() {
    try {
      await store.deleteExpired();
      await budget.deleteExpired();
    } catch (error) {
      logger.warn({ error }, 'Deleting expired rows failed.');
    }
  }
  await purgeExpiredRows();
  const purgeTimer = setInterval(() => void purgeExpiredRows(), PURGE_INTERVAL_MILLISECONDS);

  return {
    handler: createExpressApp({
      config,
      logger,
      checkReadiness: () => database.run((manager) => manager.query('SELECT 1')),
      routersByPath: {
        '/v1/forecast': createForecastRouter(forecastService, getClientQuota),
        '/v1/oauth': createOAuthRouter(config.oauth),
      },
    }),
    close: async () => {
      clearInterval(purgeTimer);
      await database.close();
    },
  };
}
