import { expect, test, vi } from 'vitest';
import { precompileQuery } from '../../src/db/precompileQuery.ts';
import { startTestServer } from '../support/testServer.ts';

const { database } = await startTestServer();

function buildStyleQuery(database, filter) {
  return database
    .selectFrom('styles')
    .select('sortIndex')
    .where((eb) => eb.and(filter));
}

test('binds the values of each call', async () => {
  const queryStyles = precompileQuery(buildStyleQuery);
  await queryStyles(database, { id: 'salsa' });

  expect(await queryStyles(database, { id: 'tango' })).toEqual([{ sortIndex: 3 }]);
});

test('builds the query once for calls with the same fields', async () => {
  const buildQuery = vi.fn(buildStyleQuery);
  const queryStyles = precompileQuery(buildQuery);

  await queryStyles(database, { id: 'salsa' });
  await queryStyles(database, { id: 'tango' });

  expect(buildQuery).toHaveBeenCalledOnce();
});

test('applies a field that an earlier call left undefined', async () => {
  const queryStyles = precompileQuery(buildStyleQuery);
  await queryStyles(database, { id: 'salsa', name: undefined });

  expect(await queryStyles(database, { id: 'salsa', name: 'Tango' })).toEqual([]);
});

test('runs in the transaction of the call', async () => {
  const queryStyles = precompileQuery(buildStyleQuery);
  await queryStyles(database, { id: 'salsa' });

  const rows = await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('styles').set({ sortIndex: 99 }).where('id', '=', 'tap').execute();
    return queryStyles(transaction, { id: 'tap' });
  });

  expect(rows).toEqual([{ sortIndex: 99 }]);
});
