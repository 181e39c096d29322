// Entry point for tests in other processes: a dev server on a free port and a temporary database.
// It sends its address to the parent, and drops the database when the parent disconnects.
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { deleteAllData } from './deleteAllData.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { createDevServer } from './devServer.ts';
import { readTurnSettings } from './readTurnSettings.ts';

const { values: options } = parseArgs({
  options: { now: { type: 'string' }, 'demo-data': { type: 'boolean' } },
});

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const server = await createDevServer(databaseUrl, {
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    settings: { turn: readTurnSettings() },
  });
  if (options.now) server.clock.freeze(options.now);
  if (options['demo-data']) await seedDemoData(server);
  server.app.delete('/dev/data', async (_request, reply) => {
    await deleteAllData(server);
    return reply.status(204).send();
  });

  process.once('disconnect', () => {
    server.app.server.closeAllConnections();
    void server.stop().finally(() => dropDatabase(databaseUrl));
  });
  process.send?.(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
