import { expect, test } from 'vitest';
import { batchInserts, batchLookups } from '../../src/db/batchCalls.ts';
import { isAnyOf } from '../../src/db/stablePlans.ts';
import { startTestServer } from '../support/testServer.ts';

const { database } = await startTestServer();

const findStyle = batchLookups((database, ids) =>
  database.selectFrom('styles').select(['id', 'name']).where(isAnyOf('id', ids)),
);

test('returns to each concurrent lookup its own row', async () => {
  const styles = await Promise.all(
    ['tango', 'unknown', 'salsa', 'tango'].map((id) => findStyle(database, id)),
  );

  expect(styles.map((style) => style?.name)).toEqual(['Tango', undefined, 'Salsa', 'Tango']);
});

test('shows a transaction’s change to its own lookup only', async () => {
  const styles = await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('styles').set({ name: 'Step' }).where('id', '=', 'tap').execute();
    return Promise.all([findStyle(transaction, 'tap'), findStyle(database, 'tap')]);
  });

  expect(styles).toMatchObject([{ name: 'Step' }, { name: 'Tap' }]);
});

test('inserts the other rows of a batch that repeats a key', async () => {
  const insertTerm = batchInserts('vocabulary');

  await Promise.all(['salsa', 'salsa', 'tango'].map((term) => insertTerm(database, { term })));

  const rows = await database.selectFrom('vocabulary').selectAll().orderBy('term').execute();
  expect(rows).toEqual([{ term: 'salsa' }, { term: 'tango' }]);
});
