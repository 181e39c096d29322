import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';

export function resolveReport({ database, clock }: Dependencies, input: OperatorInput): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const report = await transaction
      .updateTable('reports')
      .set({ resolvedAt: clock.now() })
      .where('id', '=', input.subjectId)
      .where('resolvedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!report) throwNotFound('Open report', input.subjectId);
    await insertAuditEntry(transaction, 'resolveReport', input, clock.now());
  });
}
