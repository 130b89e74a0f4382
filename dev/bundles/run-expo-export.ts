import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

/** The app configuration refuses an optimised build without these. */
const PLACEHOLDER_ENVIRONMENT = {
  EXPO_PUBLIC_SERVER_URL: 'https://ridevane.example',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder',
};

export async function runExpoExport(args: string[]) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCli, 'export', ...args], {
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
      ...PLACEHOLDER_ENVIRONMENT,
    },
  });
}
