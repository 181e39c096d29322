import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * Whether `column` equals one of a few `ids`. The subquery hides their number from PostgreSQL,
 * which would otherwise plan a prepared statement again for each list that is shorter than it assumes.
 */
export function isAnyOf(column: string, ids: Expression<readonly string[]> | string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any((select ${ids}::text[])::text[])`;
}
