import type { Dependencies } from '../../dependencies.ts';
import { recordPayout, type Payout } from '../payments/payouts.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';

/** Records a payout to the instructor `subjectId`. The subject of its audit entry is the payout. */
export function recordPayoutAsOperator(
  dependencies: Dependencies,
  { amountMinor, reference, ...input }: OperatorInput & { amountMinor: number; reference: string },
): Promise<Payout> {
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
