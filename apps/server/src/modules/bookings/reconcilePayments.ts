import type { Dependencies } from '../../dependencies.ts';
import { listOverdueAuthorizations, voidUnattachedAuthorization } from '../payments/authorizations.ts';
import { listOperations, resumeOperation } from '../payments/operations.ts';
import { settlePayment } from './settlePayment.ts';

/** Finishes the gateway calls that a timeout or a crash interrupted. */
export async function reconcilePayments(dependencies: Dependencies): Promise<void> {
  for (const authorization of await listOverdueAuthorizations(dependencies)) {
    await voidUnattachedAuthorization(dependencies, authorization);
  }
  for (const operation of await listOperations(dependencies.database)) {
    await settlePayment(dependencies, operation, resumeOperation);
  }
}
