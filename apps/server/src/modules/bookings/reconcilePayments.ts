import { addMs } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import { ATTACHMENT_TIMEOUT_MS, voidUnattachedAuthorization } from '../payments/authorizations.ts';
import { findOperation, resumeOperation } from '../payments/operations.ts';
import { processDueRows } from './processDueRows.ts';
import { settlePayment } from './settlePayment.ts';

function voidAbandonedAuthorizations(dependencies: Dependencies): Promise<void> {
  const latestCreatedAt = addMs(dependencies.clock.now(), -ATTACHMENT_TIMEOUT_MS);
  const authorizations = dependencies.database
    .selectFrom('unattachedAuthorizations')
    .select(['paymentId as id', 'bookingId', 'createdAt as dueAt'])
    .where((eb) => eb('isVoidStarted', '=', true).or('createdAt', '<=', latestCreatedAt));
  return processDueRows(dependencies, authorizations, ({ id, bookingId }) =>
    voidUnattachedAuthorization(dependencies, { paymentId: id, bookingId }),
  );
}

function settleUnfinishedOperations(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const operations = database
    .selectFrom('paymentOperations')
    .select(['id', 'bookingId', 'createdAt as dueAt']);
  return processDueRows(dependencies, operations, async ({ bookingId }) => {
    const operation = await findOperation(database, bookingId);
    if (operation) await settlePayment(dependencies, operation, resumeOperation);
  });
}

/** Finishes the gateway calls that a timeout or a crash interrupted. */
export async function reconcilePayments(dependencies: Dependencies): Promise<void> {
  await settleUnfinishedOperations(dependencies);
  await voidAbandonedAuthorizations(dependencies);
}
