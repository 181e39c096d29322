// Entry point for tests in other processes: a dev server on a free port and a temporary database.
// It sends its address to the parent, and drops the database when the parent disconnects.
import { pino } from 'pino';
import { runEntryPoint } from '../src/StartupError.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { createDevServer } from './devServer.ts';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const server = await createDevServer(databaseUrl, {
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
  });
  if (process.argv.includes('--demo-data')) await seedDemoData(server);

  process.once('disconnect', () => {
    server.app.server.closeAllConnections();
    void server.stop().finally(() => dropDatabase(databaseUrl));
  });
  process.send?.(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
