import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts, for the calling test, a TCP proxy to the test database that can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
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
    const upstream = connect(Number(port || 5432), hostname);
    forwardData(socket, upstream);
    forwardData(upstream, socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    resetConnections('disconnected');
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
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
