import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthorizationTerms } from '../../ports/PaymentGateway.ts';
import { callGateway, throwPaymentFailed } from './callGateway.ts';

export interface Authorization {
  paymentId: string;
  bookingId: string;
}

/** After this time, the request that made an unattached authorization is assumed to have died. */
const ATTACHMENT_TIMEOUT_MS = MINUTE_MS;

/** Authorizes a payment. Unless `attachAuthorization` commits in time, reconciliation voids it. */
export async function authorizePayment(
  dependencies: Dependencies,
  bookingId: string,
  terms: AuthorizationTerms,
): Promise<Authorization> {
  const { database, clock, paymentGateway } = dependencies;
  const paymentId = randomUUID();
  const authorization = { paymentId, bookingId };
  await database
    .insertInto('unattachedAuthorizations')
    .values({ ...authorization, voidAfter: addMs(clock.now(), ATTACHMENT_TIMEOUT_MS) })
    .execute();

  const { outcome } = await callGateway(dependencies, bookingId, () =>
    paymentGateway.authorize({ ...terms, paymentId, idempotencyKey: `authorize:${paymentId}` }),
  );
  if (outcome === 'succeeded') return authorization;

  await voidUnattachedAuthorization(dependencies, authorization);
  return throwPaymentFailed(bookingId);
}

/** Call in the transaction that stores `authorization.paymentId` on its booking. */
export async function attachAuthorization(
  transaction: Transaction,
  { paymentId, bookingId }: Authorization,
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('unattachedAuthorizations')
    .where('paymentId', '=', paymentId)
    .where('isVoidStarted', '=', false)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throwPaymentFailed(bookingId);
}

/** Voids `authorization` unless it is attached. After a gateway failure, reconciliation tries again. */
export async function voidUnattachedAuthorization(
  dependencies: Dependencies,
  { paymentId, bookingId }: Authorization,
): Promise<void> {
  const { database, clock, paymentGateway } = dependencies;
  const { numUpdatedRows } = await database
    .updateTable('unattachedAuthorizations')
    .set({ isVoidStarted: true, voidAfter: clock.now() })
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  const { outcome } = await callGateway(dependencies, bookingId, async () => {
    const payment = await paymentGateway.getPayment(paymentId);
    if (payment?.status === 'authorized')
      await paymentGateway.void({ paymentId, idempotencyKey: `void:${paymentId}` });
  });
  if (outcome === 'succeeded') {
    await database.deleteFrom('unattachedAuthorizations').where('paymentId', '=', paymentId).execute();
  }
}

export function listOverdueAuthorizations({ database, clock }: Dependencies): Promise<Authorization[]> {
  return database
    .selectFrom('unattachedAuthorizations')
    .select(['paymentId', 'bookingId'])
    .where('voidAfter', '<=', clock.now())
    .execute();
}
