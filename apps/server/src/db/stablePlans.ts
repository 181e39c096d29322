import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * Hides `value` from the planner behind a subquery. PostgreSQL plans a prepared statement again on each call
 * for as long as the actual values promise a cheaper plan than average ones, even if it is the same plan.
 */
export function hideValue<Value>(
  value: Expression<Value> | Value,
  type: 'integer' | 'text' | 'text[]' | 'timestamptz',
): RawBuilder<Value> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** Whether `column` equals one of a few `ids`. */
export function isAnyOf(column: string, ids: Expression<readonly string[]> | string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${hideValue(ids, 'text[]')}::text[])`;
}
