import { sql } from 'kysely';

/** Terminates the LISTEN connections to the test file's own database. */
export async function terminateListenConnections({ database }) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen eightcount'
  `.execute(database);
}
