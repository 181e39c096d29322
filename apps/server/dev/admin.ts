// The operator's commands on the dev database. They need no production configuration.
import { pino } from 'pino';
import { createAdminProgram } from '../src/cli/adminProgram.ts';
import { connectPostgres } from '../src/connectPostgres.ts';
import type { ConnectedDependencies } from '../src/dependencies.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { getDevDatabaseUrl } from './databases.ts';
import { createDevDependencies } from './devDependencies.ts';

async function connectDevDependencies(): Promise<ConnectedDependencies> {
  const logger = pino({ level: 'warn' });
  const postgres = await connectPostgres(getDevDatabaseUrl(), logger);
  return { ...createDevDependencies(postgres, { logger }), disconnect: postgres.disconnect };
}

await runEntryPoint(async () => {
  await createAdminProgram(connectDevDependencies).parseAsync();
});
