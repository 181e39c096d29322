import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { ApiError } from '../ApiError.ts';
import type { Database } from '../db/database.ts';

export type HealthCheck = () => Promise<boolean>;

export const HEALTH_PATH = '/health';

const QUERY_TIMEOUT_MS = 3000;

/** Returns a check of whether the database answers in time. Concurrent calls share one query. */
export function createHealthCheck(database: Database): HealthCheck {
  let pendingCheck: Promise<boolean> | undefined;

  async function queryDatabase(): Promise<boolean> {
    try {
      await sql`select 1`.execute(database, { signal: AbortSignal.timeout(QUERY_TIMEOUT_MS) });
      return true;
    } catch {
      return false;
    } finally {
      pendingCheck = undefined;
    }
  }

  return () => (pendingCheck ??= queryDatabase());
}

export function registerHealthRoute(app: FastifyInstance, checkHealth: HealthCheck): void {
  app.get(
    HEALTH_PATH,
    {
      logLevel: 'warn',
      config: { rateLimit: false },
      schema: { summary: 'Check the server and its database' },
    },
    async () => {
      if (!(await checkHealth())) throw new ApiError('service_unavailable', 'The database does not answer');
      return { status: 'ok' };
    },
  );
}
