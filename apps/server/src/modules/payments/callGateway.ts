import { HOUR_MS } from '@eightcount/domain/durations';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { PaymentDeclinedError } from '../../ports/PaymentGateway.ts';

export type GatewayResult<Value> =
  { outcome: 'succeeded'; value: Value } | { outcome: 'declined' | 'unknown' };

export const GATEWAY_TIMEOUT_MS = 5000;

/** For this long, a call that timed out may still reach the gateway. */
export const MAX_CALL_DELAY_MS = HOUR_MS;

/** Runs one gateway call with a timeout, and reports a failure under `bookingId`. */
export async function callGateway<Value>(
  { errorReporter }: Dependencies,
  bookingId: string,
  call: () => Promise<Value>,
): Promise<GatewayResult<Value>> {
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(
    () => timeout.reject(new Error(`Payment gateway call timed out after ${GATEWAY_TIMEOUT_MS} ms`)),
    GATEWAY_TIMEOUT_MS,
  );
  try {
    return { outcome: 'succeeded', value: await Promise.race([call(), timeout.promise]) };
  } catch (error) {
    errorReporter.report(error, { bookingId });
    return { outcome: error instanceof PaymentDeclinedError ? 'declined' : 'unknown' };
  } finally {
    clearTimeout(timer);
  }
}

export function throwPaymentFailed(bookingId: string): never {
  throw new ApiError(
    'payment_failed',
    `A payment gateway call for booking ${bookingId} was declined or timed out`,
  );
}
