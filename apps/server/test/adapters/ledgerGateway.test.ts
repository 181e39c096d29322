import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLedgerGateway } from '../../src/adapters/ledgerGateway.ts';
import { PaymentDeclinedError } from '../../src/ports/PaymentGateway.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const gateway = createLedgerGateway(server.database, server.clock);

const TERMS = { payerId: 'hanna', payeeId: 'lucia', amountMinor: 4800, feeMinor: 720, currency: 'USD' };

function sendCall(operation, paymentId, idempotencyKey = `${operation}:${paymentId}`) {
  return gateway[operation]({ ...TERMS, paymentId, idempotencyKey });
}

/** Sends `operations` in order for a new payment. A repeated operation has the same idempotency key. */
async function createPayment(operations) {
  const paymentId = randomUUID();
  for (const operation of operations) await sendCall(operation, paymentId);
  return paymentId;
}

async function getNonZeroBalances(paymentId) {
  const { rows } = await sql`
    select account, sum(amount_minor)::bigint as balance_minor from ledger_entries
    where payment_id = ${paymentId} group by account having sum(amount_minor) <> 0
  `.execute(server.database);
  return Object.fromEntries(rows.map(({ account, balanceMinor }) => [account, balanceMinor]));
}

test.each([
  [['authorize'], { 'dancer:hanna': -4800, authorizations: 4800 }],
  [['authorize', 'authorize'], { 'dancer:hanna': -4800, authorizations: 4800 }],
  [['authorize', 'capture'], { 'dancer:hanna': -4800, 'instructor:lucia': 4080, fees: 720 }],
  [['authorize', 'capture', 'capture'], { 'dancer:hanna': -4800, 'instructor:lucia': 4080, fees: 720 }],
  [['authorize', 'void', 'void'], {}],
  [['authorize', 'void', 'authorize'], {}],
  [['authorize', 'capture', 'refund', 'refund'], {}],
])('%j leaves the balances %j', async (operations, expectedBalances) => {
  const paymentId = await createPayment(operations);

  expect(await getNonZeroBalances(paymentId)).toEqual(expectedBalances);
});

test.each([
  ['capture', []],
  ['capture', ['authorize', 'capture']],
  ['capture', ['authorize', 'void']],
  ['void', ['authorize', 'capture']],
  ['refund', ['authorize']],
  ['refund', ['authorize', 'capture', 'refund']],
])('declines a %s with a new key after %j', async (operation, earlierOperations) => {
  const paymentId = await createPayment(earlierOperations);

  await expect(sendCall(operation, paymentId, randomUUID())).rejects.toThrow(PaymentDeclinedError);
});

test('captures until the authorization is 7 days old', async () => {
  const paymentId = await createPayment(['authorize']);
  server.clock.freeze('2027-01-19T13:59:59.999Z');

  await sendCall('capture', paymentId);

  expect(await gateway.getPayment(paymentId)).toEqual({ id: paymentId, status: 'captured' });
});

test('declines a capture once the authorization is 7 days old', async () => {
  const paymentId = await createPayment(['authorize']);
  server.clock.freeze('2027-01-19T14:00:00.000Z');

  await expect(sendCall('capture', paymentId)).rejects.toThrow(PaymentDeclinedError);
});

test.each(['update ledger_entries set amount_minor = 0', 'delete from ledger_entries'])(
  'the database refuses: %s',
  async (statement) => {
    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow(
      'ledger_entries is append-only',
    );
  },
);
