import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

/** A TCP proxy in front of PostgreSQL, with which a test causes an outage that only it sees. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (isAvailable) {
      sockets.add(socket);
      pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    } else {
      socket.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));
  return {
    url: url.href,
    startOutage,
    endOutage: () => {
      isAvailable = true;
    },
    /** Open connections stop forwarding without closing, as after a failover. New ones work. */
    stallConnections: () => {
      for (const socket of sockets) socket.unpipe().resume();
    },
    close: async () => {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
