import type { Dependencies } from '../../dependencies.ts';
import { hideReview } from '../reviews/hideReview.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';

export function hideReviewAsOperator(dependencies: Dependencies, input: OperatorInput): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await hideReview(dependencies, transaction, input.subjectId);
    await insertAuditEntry(transaction, 'hideReview', input, dependencies.clock.now());
  });
}
