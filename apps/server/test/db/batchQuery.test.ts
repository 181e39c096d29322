import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { batchQuery } from '../../src/db/batchQuery.ts';
import { startTestServer } from '../support/testServer.ts';

const { database } = await startTestServer();

const queryWords = batchQuery(
  { text: 'text' },
  (_database, { text }) =>
    sql`(select string_to_table(${text}, ' ') as word, pg_current_xact_id() as transaction_id)`,
);

async function listWords(text) {
  const rows = await queryWords(database, { text });
  return rows.map((row) => row.word);
}

test('returns to each concurrent call its own rows, in order', async () => {
  const results = await Promise.all(['c b a', '', 'd'].map(listWords));

  expect(results).toEqual([['c', 'b', 'a'], [], ['d']]);
});

test('runs concurrent calls as one statement', async () => {
  const results = await Promise.all(['a', 'b'].map((text) => queryWords(database, { text })));

  expect(new Set(results.flat().map((row) => row.transactionId)).size).toBe(1);
});

test('answers more concurrent calls than a batch holds', async () => {
  const results = await Promise.all([...'abcdefghijklmnopqrst'].map(listWords));

  expect(results.join('')).toBe('abcdefghijklmnopqrst');
});

test('keeps an input with quotes and backslashes as text', async () => {
  expect(await listWords(`"},'\\u0041`)).toEqual([`"},'\\u0041`]);
});

test('fails only the call whose input PostgreSQL refuses', async () => {
  const results = await Promise.allSettled(['a', '\0', 'b'].map(listWords));

  expect(results).toMatchObject([{ value: ['a'] }, { status: 'rejected' }, { value: ['b'] }]);
});
