import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createDatabase } from '../../src/db/database.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createSingleConnectionPool() {
  return createDatabase(server.databaseUrl, 1, server.logger);
}

async function countPreparedStatements(database) {
  const { rows } = await sql`select from pg_prepared_statements`.execute(database);
  return rows.length;
}

test('prepares a repeated statement once', async () => {
  await using database = createSingleConnectionPool();

  await sql`select ${'first'}::text`.execute(database);
  await sql`select ${'second'}::text`.execute(database);

  expect(await countPreparedStatements(database)).toBe(1);
});

test('prepares at most 500 statements', async () => {
  await using database = createSingleConnectionPool();

  await Promise.all(
    Array.from({ length: 501 }, (_, index) => sql`select ${1} + ${sql.lit(index)}`.execute(database)),
  );

  expect(await countPreparedStatements(database)).toBe(500);
});

test('repeats a statement whose result columns a migration has changed', async () => {
  await using database = createSingleConnectionPool();
  const query = database.selectFrom('styles').selectAll().where('id', '=', 'salsa');
  await query.execute();

  await sql`alter table styles add column origin text default 'Cuba'`.execute(server.database);

  expect(await query.executeTakeFirst()).toMatchObject({ origin: 'Cuba' });
});

test('recovers after a transaction fails on a statement that a migration has changed', async () => {
  await using database = createSingleConnectionPool();
  const readStyle = () =>
    database
      .transaction()
      .execute((transaction) =>
        transaction.selectFrom('styles').selectAll().where('id', '=', 'salsa').execute(),
      );
  await readStyle();
  await sql`alter table styles add column tempo integer default 180`.execute(server.database);
  await expect(readStyle()).rejects.toThrow('cached plan must not change result type');

  expect(await readStyle()).toMatchObject([{ tempo: 180 }]);
});
