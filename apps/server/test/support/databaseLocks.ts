import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { connectClient } from '../../src/db/connectClient.ts';

/** Runs `statement` in a transaction that holds its locks until the returned function commits it. */
export async function holdLock(databaseUrl, statement, values = []) {
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

export function holdUserLock({ databaseUrl }, user) {
  return holdLock(databaseUrl, 'select from users where id = $1 for no key update', [user.id]);
}

/** Resolves once `queryCount` queries whose text contains `queryText` wait for a lock in `database`. */
export async function waitForBlockedQueries(database, queryCount = 1, queryText = '') {
  const query = sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and strpos(query, ${queryText}) > 0
  `;
  await expect
    .poll(async () => (await query.execute(database)).rows.length)
    .toBeGreaterThanOrEqual(queryCount);
}
