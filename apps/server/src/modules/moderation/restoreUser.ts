import type { Dependencies } from '../../dependencies.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';
import { setSuspendedAt } from './setSuspendedAt.ts';

export function restoreUser(dependencies: Dependencies, input: OperatorInput): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await setSuspendedAt(dependencies, transaction, input.subjectId, null);
    await insertAuditEntry(transaction, 'restoreUser', input, dependencies.clock.now());
  });
}
