import type { AvailabilityRule } from '@eightcount/domain/slots';
import type { Database, Transaction } from '../../db/database.ts';

export function listRules(database: Database, classId: string): Promise<AvailabilityRule[]> {
  return database
    .selectFrom('availability')
    .select(['weekday', 'startLocal', 'endLocal'])
    .where('classId', '=', classId)
    .orderBy('weekday')
    .orderBy('startLocal')
    .execute();
}

export async function replaceRules(
  transaction: Transaction,
  classId: string,
  rules: AvailabilityRule[],
): Promise<void> {
  await transaction.deleteFrom('availability').where('classId', '=', classId).execute();
  if (rules.length === 0) return;
  await transaction
    .insertInto('availability')
    .values(rules.map((rule) => ({ ...rule, classId })))
    .execute();
}
