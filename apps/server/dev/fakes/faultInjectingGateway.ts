import { PaymentDeclinedError, type PaymentGateway } from '../../src/ports/PaymentGateway.ts';

export const GATEWAY_OPERATIONS = ['authorize', 'capture', 'void', 'refund'] as const;
export const FAULT_MODES = ['decline', 'timeout_before_commit', 'timeout_after_commit'] as const;

type GatewayOperation = (typeof GATEWAY_OPERATIONS)[number];
type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultInjectingGateway extends PaymentGateway {
  failNextCall(operation: GatewayOperation, mode: FaultMode): void;
  clearFaults(): void;
  /** Makes the latest call that timed out before its commit reach the gateway after all. */
  deliverTimedOutCall(): Promise<void>;
}

export function createFaultInjectingGateway(gateway: PaymentGateway): FaultInjectingGateway {
  const faults = new Map<GatewayOperation, FaultMode>();
  let timedOutCall: (() => Promise<void>) | undefined;

  async function callWithFault(operation: GatewayOperation, call: () => Promise<void>): Promise<void> {
    const mode = faults.get(operation);
    faults.delete(operation);
    if (mode === 'decline') throw new PaymentDeclinedError(`Injected decline of ${operation}`);
    if (mode === 'timeout_before_commit') timedOutCall = call;
    else await call();
    if (mode) throw new Error(`Injected ${mode} of ${operation}`);
  }

  return {
    authorize: (call) => callWithFault('authorize', () => gateway.authorize(call)),
    capture: (call) => callWithFault('capture', () => gateway.capture(call)),
    void: (call) => callWithFault('void', () => gateway.void(call)),
    refund: (call) => callWithFault('refund', () => gateway.refund(call)),
    getPayment: (paymentId) => gateway.getPayment(paymentId),
    failNextCall(operation, mode) {
      faults.set(operation, mode);
    },
    clearFaults: () => faults.clear(),
    deliverTimedOutCall() {
      if (!timedOutCall) throw new Error('No call has failed with timeout_before_commit');
      return timedOutCall();
    },
  };
}
