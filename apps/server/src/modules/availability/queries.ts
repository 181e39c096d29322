import type { LocalDate } from '@eightcount/domain/localDates';
import type { AvailabilityRule, Blackout } from '@eightcount/domain/slots';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';

/** The weekly rules of a class, in order. The query must select from `classes`. */
export const classRules = sql<AvailabilityRule[]>`(
  select coalesce(json_agg(
    json_build_object('weekday', weekday, 'startLocal', start_local, 'endLocal', end_local)
    order by weekday, start_local
  ), '[]')
  from availability where availability.class_id = classes.id
)`;

export function listBlackoutsFrom(
  database: Database,
  instructorId: string,
  firstDate: LocalDate,
): Promise<Blackout[]> {
  return database
    .selectFrom('blackouts')
    .select(['date', 'startLocal', 'endLocal'])
    .where('instructorId', '=', instructorId)
    .where('date', '>=', firstDate)
    .orderBy('date')
    .orderBy('startLocal')
    .orderBy('endLocal')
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
