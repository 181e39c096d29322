import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { cancelBookingAsOperator, refundBookingAsOperator } from '../bookings/operatorActions.ts';
import { recordPayout } from '../payments/payouts.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';

const BOOKING_ACTIONS = { cancelBooking: cancelBookingAsOperator, refundBooking: refundBookingAsOperator };

/** Returns false if a gateway call failed. The attempt is audited then too, because reconciliation may complete it. */
export async function attemptBookingAction(
  dependencies: Dependencies,
  action: keyof typeof BOOKING_ACTIONS,
  input: OperatorInput,
): Promise<boolean> {
  let isApplied = true;
  try {
    await BOOKING_ACTIONS[action](dependencies, input.subjectId);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'payment_failed')) throw error;
    isApplied = false;
  }
  await insertAuditEntry(dependencies.database, action, input, dependencies.clock.now());
  return isApplied;
}

/** Records a payout to the instructor `subjectId`. The subject of its audit entry is the payout. */
export function recordPayoutAsOperator(
  dependencies: Dependencies,
  { amountMinor, reference, ...input }: OperatorInput & { amountMinor: number; reference: string },
): ReturnType<typeof recordPayout> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const payout = await recordPayout(dependencies, transaction, {
      instructorId: input.subjectId,
      amountMinor,
      reference,
    });
    await insertAuditEntry(transaction, 'recordPayout', { ...input, subjectId: payout.id }, payout.paidAt);
    return payout;
  });
}
