import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import { randomUUID } from 'node:crypto';
import { batchInserts } from '../../db/batchCalls.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthorizationTerms } from '../../ports/PaymentGateway.ts';
import { callGateway, MAX_CALL_DELAY_MS, throwPaymentFailed } from './callGateway.ts';
import { sendPaymentCall } from './sendPaymentCall.ts';

export interface Authorization {
  paymentId: string;
  bookingId: string;
}

/** After this time, the request that made an unattached authorization is assumed to have failed. */
export const ATTACHMENT_TIMEOUT_MS = MINUTE_MS;

const insertRecord = batchInserts('unattachedAuthorizations');

const deleteAttachableRecord = precompileQuery(
  (database, { paymentId }: Placeholders<{ paymentId: string }>) =>
    database
      .deleteFrom('unattachedAuthorizations')
      .where('paymentId', '=', paymentId)
      .where('isVoidStarted', '=', false)
      .returning('paymentId'),
);

/** Records `authorization` as unattached. Unless `attachAuthorization` commits in time, reconciliation voids it. */
export async function insertUnattachedAuthorization(
  database: Database,
  { paymentId, bookingId }: Authorization,
  createdAt: Date,
): Promise<void> {
  await insertRecord(database, { paymentId, bookingId, createdAt });
}

async function deleteUnattachedAuthorization(database: Database, paymentId: string): Promise<void> {
  await database.deleteFrom('unattachedAuthorizations').where('paymentId', '=', paymentId).execute();
}

/** Voids `authorization` unless it is attached. After a gateway failure, reconciliation tries again. */
export async function voidUnattachedAuthorization(
  dependencies: Dependencies,
  { paymentId, bookingId }: Authorization,
): Promise<void> {
  const { database, clock, paymentGateway } = dependencies;
  const record = await database
    .updateTable('unattachedAuthorizations')
    .set({ isVoidStarted: true })
    .where('paymentId', '=', paymentId)
    .returning('createdAt')
    .executeTakeFirst();
  if (!record) return;

  const result = await callGateway(dependencies, bookingId, async () => {
    const payment = await paymentGateway.getPayment(paymentId);
    return (
      payment && sendPaymentCall(paymentGateway, 'void', { paymentId, idempotencyKey: `void:${paymentId}` })
    );
  });
  if (result.outcome !== 'succeeded') return;

  const mayStillArrive = !result.value && clock.now() < addMs(record.createdAt, MAX_CALL_DELAY_MS);
  if (!mayStillArrive) await deleteUnattachedAuthorization(database, paymentId);
}

/** Returns an unattached authorization, or throws `payment_failed`. */
export async function authorizePayment(
  dependencies: Dependencies,
  bookingId: string,
  terms: AuthorizationTerms,
): Promise<Authorization> {
  const { database, clock, paymentGateway } = dependencies;
  const paymentId = randomUUID();
  const authorization = { paymentId, bookingId };
  await insertUnattachedAuthorization(database, authorization, clock.now());

  const { outcome } = await callGateway(dependencies, bookingId, () =>
    paymentGateway.authorize({ ...terms, paymentId, idempotencyKey: `authorize:${paymentId}` }),
  );
  if (outcome === 'succeeded') return authorization;

  if (outcome === 'declined') await deleteUnattachedAuthorization(database, paymentId);
  else await voidUnattachedAuthorization(dependencies, authorization);
  return throwPaymentFailed(bookingId);
}

/** Call in the transaction that stores `authorization.paymentId` on its booking. */
export async function attachAuthorization(
  transaction: Transaction,
  { paymentId, bookingId }: Authorization,
): Promise<void> {
  const deletedRecords = await deleteAttachableRecord(transaction, { paymentId });
  if (deletedRecords.length === 0) throwPaymentFailed(bookingId);
}
