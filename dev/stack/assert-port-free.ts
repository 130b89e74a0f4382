import { once } from 'node:events';
import { createServer } from 'node:net';

import { SetupError } from './setup-error';

export async function assertPortFree(port: number): Promise<void> {
  // macOS lets a wildcard listener share a port with a loopback one, so both are tried.
  for (const host of ['127.0.0.1', undefined]) {
    const server = createServer();
    await once(server.listen(port, host), 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is in use. Stop the process that this lists: lsof -iTCP:${port} -sTCP:LISTEN`,
      );
    });
    await once(server.close(), 'close');
  }
}
