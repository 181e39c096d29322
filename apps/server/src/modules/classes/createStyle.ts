import type { DanceStyle } from '@eightcount/contracts/classes';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';

/** Returns the existing style whose name differs from `name` only in case, accents and spacing, or a new one. */
export function createStyle(
  { database }: Dependencies,
  { actorId, name }: { actorId: string; name: string },
): Promise<DanceStyle> {
  // PostgreSQL's lower() depends on the database's locale.
  const compactName = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Dash}]/gu, '');
  return (
    database
      .insertInto('styles')
      .values({ authorId: actorId, name, normalizedName: sql`unaccent(${compactName})` })
      // An update that changes nothing makes `returning` yield the existing row.
      .onConflict((conflict) =>
        conflict.column('normalizedName').doUpdateSet((eb) => ({ name: eb.ref('styles.name') })),
      )
      .returning(['id', 'name'])
      .executeTakeFirstOrThrow()
  );
}
