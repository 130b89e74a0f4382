import type { DestinationStream } from 'pino';

import { startDevServer } from './start-dev-server';
import type { Clock } from '../../server/src/clock.ts';
import type { Environment } from '../../server/src/config.ts';
import { createTemporaryDatabase, ensureDatabase } from '../database/manage-databases';
import { startFakePlatforms } from '../fake-platforms/start-fake-platforms';
import type { ScenarioName } from '../fake-weather/scenarios';
import { startFakeWeather } from '../fake-weather/start-fake-weather';

export interface BackendOptions {
  /** Created if it is missing. Without a name, a temporary database lasts until `close`. */
  databaseName?: string;
  /** A free port by default. */
  port?: number;
  /** With it, the servers listen on every interface. Without it, on loopback only. */
  lanHost?: string;
  weatherScenario?: ScenarioName;
  clock?: Clock;
  /** Overrides the server's configuration variables. */
  environment?: Environment;
  logDestination?: DestinationStream;
}

async function prepareDatabase(options: BackendOptions, resources: AsyncDisposableStack) {
  if (options.environment?.DATABASE_URL) return options.environment.DATABASE_URL;
  if (options.databaseName) return ensureDatabase(options.databaseName);
  const { url, drop } = await createTemporaryDatabase();
  resources.defer(drop);
  return url;
}

/** Starts the real server on PostgreSQL, with fakes of the services that it calls. */
export async function startBackend(options: BackendOptions = {}) {
  const { port = 0, lanHost, weatherScenario, clock = Date, logDestination } = options;
  await using resources = new AsyncDisposableStack();
  const databaseUrl = await prepareDatabase(options, resources);
  const weather = await startFakeWeather(clock, weatherScenario);
  resources.defer(weather.close);
  const host = lanHost === undefined ? '127.0.0.1' : '0.0.0.0';
  const platforms = await startFakePlatforms({ host, publicHost: lanHost, clock });
  resources.defer(platforms.close);

  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(port),
    LOG_LEVEL: 'warn',
    ...weather.environment,
    ...platforms.environment,
    ...options.environment,
  };
  const server = await startDevServer({ environment, clock, logDestination });
  resources.defer(server.close);

  const startedResources = resources.move();
  return {
    url: `http://127.0.0.1:${server.port}`,
    port: server.port,
    databaseUrl,
    weather,
    platforms,
    close: () => startedResources.disposeAsync(),
  };
}
