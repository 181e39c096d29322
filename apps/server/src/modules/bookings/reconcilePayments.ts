import { addMs } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import { ATTACHMENT_TIMEOUT_MS, voidUnattachedAuthorization } from '../payments/authorizations.ts';
import { MAX_CALL_DELAY_MS } from '../payments/callGateway.ts';
import { findOperation, isLeaseExpired, lookUpCapture } from '../payments/operations.ts';
import { applyTransition } from './applyTransition.ts';
import { changeSettledBooking } from './changeSettledBooking.ts';
import { processDueRows } from './processDueRows.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { getBookingRow } from './queries.ts';
import { resumePayment } from './settlePayment.ts';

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
    .select(['id', 'bookingId', 'createdAt as dueAt'])
    .where(isLeaseExpired);
  return processDueRows(dependencies, operations, async ({ bookingId }) => {
    const operation = await findOperation(database, bookingId);
    if (operation) await resumePayment(dependencies, operation);
  });
}

/** Completes the instructor's confirmation if its capture reached the gateway after it was dropped. */
async function confirmLateCapture(dependencies: Dependencies, bookingId: string): Promise<void> {
  const request = await getBookingRow(dependencies.database, bookingId);
  const { outcome } = await lookUpCapture(dependencies, { bookingId, paymentId: request.paymentAuthId });
  if (outcome !== 'applied') return;

  await changeSettledBooking(dependencies, bookingId, async (transaction, booking) => {
    // A transition or a renewal since the look-up has used the capture, or refunds it.
    if (booking.status !== 'requested' || booking.paymentAuthId !== request.paymentAuthId) return;
    await applyTransition(dependencies, transaction, booking, {
      bookingId,
      transition: 'confirm',
      actorRole: 'instructor',
      paymentStatus: 'captured',
    });
  });
  await publishBookingChanged(dependencies.pubSub, request);
}

/** Leaves an overdue request to the expiry job, which refunds a late capture. */
function confirmLateCaptures(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const requests = dependencies.database
    .selectFrom('bookings')
    .select(['id', 'id as bookingId', 'expiresAt as dueAt'])
    .where('captureDroppedAt', '>', addMs(now, -MAX_CALL_DELAY_MS))
    .where('status', '=', 'requested')
    .where('expiresAt', '>', now);
  return processDueRows(dependencies, requests, ({ bookingId }) =>
    confirmLateCapture(dependencies, bookingId),
  );
}

/** Finishes the gateway calls that a timeout or a crash interrupted. */
export async function reconcilePayments(dependencies: Dependencies): Promise<void> {
  await settleUnfinishedOperations(dependencies);
  await confirmLateCaptures(dependencies);
  await voidAbandonedAuthorizations(dependencies);
}
