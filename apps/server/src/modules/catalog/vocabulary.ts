import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import { listVariants } from './spelling.ts';

export async function addTerms(database: Database, terms: string[]): Promise<void> {
  const { rows: newTerms } = await sql<{ term: string }>`
    insert into vocabulary select unnest(${terms}::text[]) on conflict do nothing returning term
  `.execute(database);
  const variants = newTerms.flatMap(({ term }) => listVariants(term).map((variant) => ({ variant, term })));
  await sql`
    insert into term_variants select * from json_populate_recordset(null::term_variants, ${JSON.stringify(variants)})
  `.execute(database);
}

/** Replaces an instructor's terms with `terms`. A removed term that no other instructor uses leaves the vocabulary. */
export async function replaceInstructorTerms(
  transaction: Transaction,
  instructorId: string,
  terms: string[],
): Promise<void> {
  await sql`
    with removed as (
      delete from instructor_terms where instructor_id = ${instructorId} and term <> all(${terms}) returning term
    )
    delete from vocabulary using removed
    where vocabulary.term = removed.term
      and not exists (select from instructor_terms where term = removed.term and instructor_id <> ${instructorId})
  `.execute(transaction);
  await sql`
    insert into instructor_terms (instructor_id, term) select ${instructorId}, unnest(${terms}::text[])
    on conflict do nothing
  `.execute(transaction);
  await addTerms(transaction, terms);
}
