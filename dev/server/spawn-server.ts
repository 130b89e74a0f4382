import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import serverPackage from '../../server/package.json';
import type { Environment } from '../../server/src/config.ts';

/** What `npm start` passes to Node. */
export const PRODUCTION_ARGUMENTS = [
  ...serverPackage.scripts.start.split(' ').filter((argument) => argument.startsWith('--')),
  path.resolve(import.meta.dirname, '../../server/src/main.ts'),
];

/** Runs a server that logs its `port`, by default the production entry, on a free loopback port. */
export function spawnServer(environment: Environment, nodeArguments = PRODUCTION_ARGUMENTS) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const outputLines: string[] = [];
  const listening = Promise.withResolvers<string>();
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => {
      outputLines.push(line);
      const port = /"port":(\d+)/.exec(line)?.[1];
      if (port) listening.resolve(`http://127.0.0.1:${port}`);
    });
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);

  return {
    outputLines,
    waitForExit: () => exitCode,
    waitForUrl: () =>
      Promise.race([
        listening.promise,
        exitCode.then(() => {
          throw new Error(`The server exited before listening:\n${outputLines.join('\n')}`);
        }),
      ]),
    /** Sends SIGTERM and resolves with the exit code. */
    stop: () => {
      child.kill();
      return exitCode;
    },
  };
}
