import type { PaymentStatus } from '@eightcount/domain/bookingTransitions';
import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import type { PaymentOperations } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { callGateway } from './callGateway.ts';
import { sendPaymentCall } from './sendPaymentCall.ts';

export type PaymentOperation = Selectable<PaymentOperations>;

/** Only a capture can be `dropped`: it was interrupted, and the gateway has not applied it. */
export type OperationResult =
  { outcome: 'applied'; paymentStatus: PaymentStatus } | { outcome: 'declined' | 'dropped' | 'unknown' };

export type OperationOutcome = OperationResult['outcome'];

export function insertOperation(
  transaction: Transaction,
  operation: Insertable<PaymentOperations>,
): Promise<PaymentOperation> {
  return transaction
    .insertInto('paymentOperations')
    .values(operation)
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

/** Resumes an interrupted operation. A void or refund is sent again; a capture is only looked up. */
export async function resumeOperation(
  dependencies: Dependencies,
  operation: PaymentOperation,
): Promise<OperationResult> {
  if (operation.kind !== 'capture') return sendOperation(dependencies, operation);

  const result = await callGateway(dependencies, operation.bookingId, () =>
    dependencies.paymentGateway.getPayment(operation.paymentId),
  );
  if (result.outcome !== 'succeeded') return { outcome: 'unknown' };
  return result.value?.status === 'captured'
    ? { outcome: 'applied', paymentStatus: 'captured' }
    : { outcome: 'dropped' };
}
