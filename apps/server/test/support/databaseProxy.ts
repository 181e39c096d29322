import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Returns the TCP address or the Unix socket to which `pg` connects for `databaseUrl`. */
function getServerAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts, for the calling test, a TCP proxy to the test database that can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let state = 'forwarding';

  function forwardData(source, target) {
    sockets.add(source);
    source.on('data', (data) => state === 'forwarding' && target.write(data));
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  function resetConnections(nextState) {
    state = nextState;
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer((socket) => {
    if (state === 'disconnected') return socket.destroy();
    const upstream = connect(getServerAddress(databaseUrl));
    forwardData(socket, upstream);
    forwardData(upstream, socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    resetConnections('disconnected');
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);
  return {
    url: url.href,
    disconnect: () => resetConnections('disconnected'),
    /** Keeps the connections open and drops their data. */
    stall() {
      state = 'stalled';
    },
    restore: () => resetConnections('forwarding'),
  };
}
