import type { FastifyInstance } from 'fastify';
import { createApp } from '../src/app.ts';
import { connectPostgres } from '../src/connectPostgres.ts';
import type { Scheduler } from '../src/jobs/scheduler.ts';
import { startJobs } from '../src/startJobs.ts';
import { createDevDependencies, type DevDependencies, type DevOptions } from './devDependencies.ts';
import { devRoutes } from './devRoutes.ts';

export interface DevServer extends DevDependencies {
  app: FastifyInstance;
  scheduler: Scheduler;
  /** Runs each periodic job once, then every queued job. */
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Builds the server on fakes. It neither listens nor schedules the periodic jobs yet. */
export async function createDevServer(databaseUrl: string, options: DevOptions): Promise<DevServer> {
  const postgres = await connectPostgres(databaseUrl, options.logger);
  const dependencies = createDevDependencies(postgres, options);
  const app = await createApp(dependencies);
  const scheduler = await startJobs(dependencies);
  const server: DevServer = {
    ...dependencies,
    app,
    scheduler,
    async runJobs() {
      await scheduler.runOnce();
      await postgres.jobQueue.drain();
    },
    async stop() {
      await app.close();
      await scheduler.stop();
      await postgres.disconnect();
    },
  };
  await app.register(devRoutes, { server });
  return server;
}
