import { isApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { cancelBookingAsOperator, refundBookingAsOperator } from '../bookings/operatorActions.ts';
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
    if (!isApiError(error, 'payment_failed')) throw error;
    isApplied = false;
  }
  await insertAuditEntry(dependencies.database, action, input, dependencies.clock.now());
  return isApplied;
}
