import type { PaymentStatus } from '@eightcount/domain/bookingTransitions';
import type { CurrencyCode } from '@eightcount/domain/currencies';

export interface PaymentCall {
  /** Chosen by the caller, so that an authorization whose response was lost can still be found. */
  paymentId: string;
  /** A call with the key of an applied call succeeds without a second effect. */
  idempotencyKey: string;
}

export interface AuthorizationTerms {
  payerId: string;
  payeeId: string;
  amountMinor: number;
  feeMinor: number;
  currency: CurrencyCode;
}

export interface Payment {
  id: string;
  status: PaymentStatus;
}

/** The gateway refused the call and did not apply it. After any other error the outcome is unknown. */
export class PaymentDeclinedError extends Error {}

export interface PaymentGateway {
  authorize(call: PaymentCall & AuthorizationTerms): Promise<void>;
  capture(call: PaymentCall): Promise<void>;
  void(call: PaymentCall): Promise<void>;
  refund(call: PaymentCall): Promise<void>;
  getPayment(paymentId: string): Promise<Payment | undefined>;
}
