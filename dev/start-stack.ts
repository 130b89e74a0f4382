import { getConfiguredDatabaseName } from './database/database-url';
import { runQuery } from './database/run-query';
import { startBackend } from './server/start-backend';
import { assertPortFree } from './stack/assert-port-free';
import { findLanHost } from './stack/find-lan-host';
import { runExpo } from './stack/run-expo';
import { SetupError } from './stack/setup-error';
import { parseStackOptions, type StackOptions } from './stack/stack-options';

const SERVER_PORT = 8787;
const EXPO_PORT = 8081;

/** Open-Meteo's free hosts, which need no key and are for non-commercial use. */
const LIVE_WEATHER_ENVIRONMENT = {
  OPEN_METEO_API_KEY: undefined,
  OPEN_METEO_FORECAST_URL: 'https://api.open-meteo.com/v1/forecast',
  OPEN_METEO_ENSEMBLE_URL: 'https://ensemble-api.open-meteo.com/v1/ensemble',
};

async function runStack(options: StackOptions): Promise<number> {
  const { weather } = options;
  await assertPortFree(SERVER_PORT);
  await assertPortFree(EXPO_PORT);
  const backend = await startBackend({
    databaseName: getConfiguredDatabaseName() ?? 'ridevane_development',
    port: SERVER_PORT,
    weatherScenario: weather === 'live' ? undefined : weather,
    lanHost: findLanHost(),
    environment: weather === 'live' ? LIVE_WEATHER_ENVIRONMENT : {},
  });
  try {
    // The previous run may have cached another scenario.
    await runQuery(backend.databaseUrl, 'TRUNCATE cached_cells');
    console.log(`Server:  http://localhost:${SERVER_PORT} (weather: ${weather})`);
    console.log(`App:     http://localhost:${EXPO_PORT} (Ctrl-C stops everything)\n`);
    return await runExpo(options, { expoPort: EXPO_PORT, serverPort: SERVER_PORT });
  } finally {
    await backend.close();
  }
}

try {
  process.exitCode = await runStack(parseStackOptions(process.argv.slice(2)));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
