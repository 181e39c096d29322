import type { DanceStyle } from '@eightcount/contracts/classes';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ApiError } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';

/** Returns the seeded styles, followed by the custom styles that meet `customStyleCondition`. */
export function listSeededAndCustomStyles(
  database: Database,
  customStyleCondition: Expression<SqlBool>,
): Promise<DanceStyle[]> {
  return database
    .selectFrom('styles')
    .select(['id', 'name'])
    .where((eb) => eb.or([eb('sortIndex', 'is not', null), customStyleCondition]))
    .orderBy('sortIndex')
    .orderBy('normalizedName')
    .execute();
}

/** Returns the existing styles among `styleIds`, in that order. */
export function listStylesById(database: Database, styleIds: string[]): Promise<DanceStyle[]> {
  return database
    .selectFrom('styles')
    .select(['id', 'name'])
    .where('id', '=', sql<string>`any(${styleIds})`)
    .orderBy(sql`array_position(${styleIds}::text[], id::text)`)
    .execute();
}

export async function assertStylesExist(database: Database, styleIds: string[]): Promise<void> {
  const styles = await listStylesById(database, styleIds);
  const unknownId = styleIds.find((styleId) => !styles.some((style) => style.id === styleId));
  if (unknownId) throw new ApiError('validation_failed', `styleId ${unknownId} does not exist`);
}
