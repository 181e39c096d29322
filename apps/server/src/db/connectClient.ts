import pg from 'pg';
import { StartupError } from '../StartupError.ts';

const CONNECTION_TIMEOUT_MS = 5000;

/** Opens one connection at start-up. A failure is reported in terms of `DATABASE_URL`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${message || code}.\n` +
        'Start PostgreSQL, or correct DATABASE_URL in the environment or in a .env file.',
    );
  }
}
