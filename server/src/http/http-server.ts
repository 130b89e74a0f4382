import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the 60 s for which common load balancers reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MILLISECONDS = 65_000;
/** Longer than any response takes. */
const SHUTDOWN_TIMEOUT_MILLISECONDS = 10_000;
const IDLE_CHECK_INTERVAL_MILLISECONDS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

/** Port 0 selects a free port. Without a host, the server listens on every interface. */
export async function startHttpServer(
  listener: RequestListener,
  { port, host }: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MILLISECONDS }, listener);
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      // close() leaves a keep-alive connection open if it becomes idle only afterwards.
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MILLISECONDS,
      );
      const forceTimer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MILLISECONDS,
      );
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(forceTimer);
    },
  };
}
