import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { AuditEntries } from '../../db/schema.ts';

type AuditAction =
  | 'resolveReport'
  | 'hideClass'
  | 'hideReview'
  | 'suspendUser'
  | 'restoreUser'
  | 'cancelBooking'
  | 'refundBooking'
  | 'recordPayout';

/** The input of a change that the operator makes to the report, class, review, user or booking `subjectId`. */
export interface OperatorInput {
  operatorName: string;
  subjectId: string;
  note?: string;
}

export async function insertAuditEntry(
  database: Database,
  action: AuditAction,
  { operatorName, subjectId, note }: OperatorInput,
  now: Date,
): Promise<void> {
  await database
    .insertInto('auditEntries')
    .values({ action, operatorName, subjectId, note, createdAt: now })
    .execute();
}

/** Lists the `limit` latest entries, newest first. */
export function listAuditEntries(database: Database, limit: number): Promise<Selectable<AuditEntries>[]> {
  return database.selectFrom('auditEntries').selectAll().orderBy('id', 'desc').limit(limit).execute();
}
