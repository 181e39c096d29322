import { onTestFinished } from 'vitest';
import { createDevServer } from '../../dev/devServer.ts';

/** Starts another instance on the database of `server`, listening on loopback until the test ends. */
export async function startInstance(server) {
  let instance;

  async function start(port) {
    instance = await createDevServer(server.databaseUrl, { logger: server.logger });
    instance.clock.freeze(server.clock.now());
    return instance.app.listen({ host: '127.0.0.1', port });
  }

  /** Destroys the connections first, so that requests in flight get no response. */
  async function stop() {
    instance.app.server.on('connection', (connection) => connection.destroy());
    instance.app.server.closeAllConnections();
    instance.app.websocketServer.clients.forEach((socket) => socket.terminate());
    await instance.stop();
  }

  const url = await start(0);
  onTestFinished(stop);
  return {
    url,
    async restart() {
      await stop();
      await start(Number(new URL(url).port));
    },
  };
}
