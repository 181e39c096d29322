import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import type { PaymentOperations } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { callGateway } from './callGateway.ts';

export type PaymentOperation = Selectable<PaymentOperations>;

export type OperationOutcome = 'applied' | 'declined' | 'not_applied' | 'unknown';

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

export function listOperations(database: Database): Promise<PaymentOperation[]> {
  return database.selectFrom('paymentOperations').selectAll().orderBy('createdAt').execute();
}

export async function deleteOperation(transaction: Transaction, operationId: string): Promise<void> {
  await transaction.deleteFrom('paymentOperations').where('id', '=', operationId).execute();
}

export async function sendOperation(
  dependencies: Dependencies,
  { id, kind, paymentId, bookingId }: PaymentOperation,
): Promise<OperationOutcome> {
  const { outcome } = await callGateway(dependencies, bookingId, () =>
    dependencies.paymentGateway[kind]({ paymentId, idempotencyKey: id }),
  );
  return outcome === 'succeeded' ? 'applied' : outcome;
}

/** Resumes an interrupted operation. A void or refund is sent again; a capture is only looked up. */
export async function resumeOperation(
  dependencies: Dependencies,
  operation: PaymentOperation,
): Promise<OperationOutcome> {
  if (operation.kind !== 'capture') return sendOperation(dependencies, operation);

  const result = await callGateway(dependencies, operation.bookingId, () =>
    dependencies.paymentGateway.getPayment(operation.paymentId),
  );
  if (result.outcome !== 'succeeded') return 'unknown';
  return result.value?.status === 'captured' ? 'applied' : 'not_applied';
}
