import type { PaymentStatus } from '@eightcount/domain/bookingTransitions';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import type { PaymentOperations } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { callGateway, GATEWAY_TIMEOUT_MS } from './callGateway.ts';
import { sendPaymentCall } from './sendPaymentCall.ts';

export type PaymentOperation = Selectable<PaymentOperations>;

/** Only a capture can be `dropped`: it was interrupted, and the gateway has not applied it. */
export type OperationResult =
  { outcome: 'applied'; paymentStatus: PaymentStatus } | { outcome: 'declined' | 'dropped' | 'unknown' };

export type OperationOutcome = OperationResult['outcome'];

/**
 * Only the holder of an operation's lease calls the gateway for it. Unlike a row lock, a lease occupies no pooled
 * connection while the gateway stalls. It bounds elapsed time, so it reads the database's clock, not the injected one.
 */
export const LEASE_DURATION_MS = GATEWAY_TIMEOUT_MS + 2000;
export const isLeaseExpired = sql<boolean>`lease_expires_at <= clock_timestamp()`;
const newLeaseExpiry = sql<Date>`clock_timestamp() + ${LEASE_DURATION_MS} * interval '1 millisecond'`;

/** The caller holds the new operation's lease. */
export function insertOperation(
  transaction: Transaction,
  operation: Omit<Insertable<PaymentOperations>, 'leaseExpiresAt'>,
): Promise<PaymentOperation> {
  return transaction
    .insertInto('paymentOperations')
    .values({ ...operation, leaseExpiresAt: newLeaseExpiry })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findOperation(database: Database, bookingId: string): Promise<PaymentOperation | undefined> {
  return database
    .selectFrom('paymentOperations')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();
}

export async function isOperationSettled(
  database: Database,
  { id, bookingId }: PaymentOperation,
): Promise<boolean> {
  return (await findOperation(database, bookingId))?.id !== id;
}

/** Returns false if another caller holds the lease, or has settled the operation. */
export async function acquireLease(database: Database, operationId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('paymentOperations')
    .set({ leaseExpiresAt: newLeaseExpiry })
    .where('id', '=', operationId)
    .where(isLeaseExpired)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function releaseLease(transaction: Transaction, operationId: string): Promise<void> {
  await transaction
    .updateTable('paymentOperations')
    .set({ leaseExpiresAt: sql`clock_timestamp()` })
    .where('id', '=', operationId)
    .execute();
}

export async function deleteOperation(transaction: Transaction, operationId: string): Promise<void> {
  await transaction.deleteFrom('paymentOperations').where('id', '=', operationId).execute();
}

export async function sendOperation(
  dependencies: Dependencies,
  { id, kind, paymentId, bookingId }: PaymentOperation,
): Promise<OperationResult> {
  const result = await callGateway(dependencies, bookingId, () =>
    sendPaymentCall(dependencies.paymentGateway, kind, { paymentId, idempotencyKey: id }),
  );
  return result.outcome === 'succeeded' ? { outcome: 'applied', paymentStatus: result.value } : result;
}

/** Asks the gateway whether an interrupted capture was applied. */
export async function lookUpCapture(
  dependencies: Dependencies,
  { paymentId, bookingId }: Pick<PaymentOperation, 'paymentId' | 'bookingId'>,
): Promise<OperationResult> {
  const result = await callGateway(dependencies, bookingId, () =>
    dependencies.paymentGateway.getPayment(paymentId),
  );
  if (result.outcome !== 'succeeded') return { outcome: 'unknown' };
  return result.value?.status === 'captured'
    ? { outcome: 'applied', paymentStatus: 'captured' }
    : { outcome: 'dropped' };
}
