import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import type { StackOptions } from './stack-options';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface Ports {
  expoPort: number;
  serverPort: number;
}

function buildEnvironment({ entitlement, isFreshInstall }: StackOptions, serverPort: number) {
  // Otherwise Expo prepares the desktop window of React Native DevTools.
  const isHeadless =
    !process.stdout.isTTY || (process.platform === 'linux' && !process.env.DISPLAY);
  return {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...(isHeadless && { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...process.env,
    EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
    ...(entitlement && { EXPO_PUBLIC_DEV_ENTITLEMENT: entitlement }),
    ...(isFreshInstall && { EXPO_PUBLIC_DEV_INSTALL_ID: randomUUID() }),
  };
}

/** Runs Expo on the dev entry until it exits or this process is signalled. Returns its exit code. */
export async function runExpo(options: StackOptions, { expoPort, serverPort }: Ports) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const flags = ['--web', '--dev-client', '--scheme', 'ridevane', '--port', String(expoPort)];
  const expo = spawn(process.execPath, [expoCli, 'start', 'dev', ...flags], {
    stdio: 'inherit',
    env: buildEnvironment(options, serverPort),
  });
  for (const signal of STOP_SIGNALS) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}
