import type { PaymentStatus } from '@eightcount/domain/bookingTransitions';
import type { PaymentOperationKind } from '../../db/schema.ts';
import { PaymentDeclinedError, type PaymentCall, type PaymentGateway } from '../../ports/PaymentGateway.ts';

const PAYMENT_STATUS_BY_KIND: Record<PaymentOperationKind, PaymentStatus> = {
  capture: 'captured',
  void: 'voided',
  refund: 'refunded',
};

/**
 * Sends a capture, void or refund, and returns the payment's new status.
 *
 * A capture that timed out and was dropped may still have reached the gateway, which then declines this call.
 * In that case a capture is already done, and a void becomes a refund.
 */
export async function sendPaymentCall(
  gateway: PaymentGateway,
  kind: PaymentOperationKind,
  { paymentId, idempotencyKey }: PaymentCall,
): Promise<PaymentStatus> {
  try {
    await gateway[kind]({ paymentId, idempotencyKey });
    return PAYMENT_STATUS_BY_KIND[kind];
  } catch (error) {
    if (!(error instanceof PaymentDeclinedError)) throw error;

    const status = (await gateway.getPayment(paymentId))?.status;
    if (status === PAYMENT_STATUS_BY_KIND[kind]) return status;
    if (kind === 'void' && (status === 'captured' || status === 'refunded')) {
      return sendPaymentCall(gateway, 'refund', { paymentId, idempotencyKey: `refund:${paymentId}` });
    }
    throw error;
  }
}
