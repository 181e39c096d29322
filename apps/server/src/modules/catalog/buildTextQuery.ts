import { sql } from 'kysely';
import { batchQuery } from '../../db/batchQuery.ts';
import type { Database } from '../../db/database.ts';
import type { Placeholders } from '../../db/precompileQuery.ts';
import { foldText, listQueryWords } from './searchTerms.ts';
import { listClosestTerms, listVariants } from './spelling.ts';

/** A prefix with more completions than this is searched as a prefix, which is slower than a list of terms. */
const MAX_COMPLETION_COUNT = 8;
const LAST_CODE_POINT = 0x10ffff;
const AND_OPERATOR = ' & ';

interface WordCandidates {
  word: string;
  /** Terms that begin with `word`. */
  completions: string[];
  /** Terms that share a variant with `word`. Loaded only if it has no completion. */
  similarTerms: string[];
}

/** `words` is the JSON of `{ word, variants }[]`. No term holds the last code point, so it bounds a word's completions. */
const queryWordCandidates = batchQuery(
  { words: 'text' },
  (_database, { words }: Placeholders<{ words: string }>) => sql<WordCandidates>`(
    select word, completions,
      array(select distinct term from term_variants where completions = '{}' and variant = any(variants)) as similar_terms
    from json_to_recordset(${words}::json) as words (word text, variants text[]),
      coalesce(array(
        select term from vocabulary where term >= word and term < word || chr(${sql.lit(LAST_CODE_POINT)})
        order by term limit ${sql.lit(MAX_COMPLETION_COUNT + 1)}
      )) as completions
  )`,
);

/** Returns '' if no term matches. Words and terms hold letters and digits only, so they need no escaping in a `tsquery`. */
function toWordQuery({ word, completions, similarTerms }: WordCandidates): string {
  if (completions.length > MAX_COMPLETION_COUNT) return `'${word}':*`;
  const terms = [...completions, ...listClosestTerms(word, similarTerms)];
  return terms.length === 0 ? '' : `(${terms.map((term) => `'${term}'`).join(' | ')})`;
}

/** Returns a `tsquery` that requires each word of `text`, completed or corrected. It is empty if nothing can match. */
export async function buildTextQuery(database: Database, text: string): Promise<string> {
  const words = listQueryWords(await foldText(database, text));
  if (words.length === 0) return '';
  const candidates = await queryWordCandidates(database, {
    words: JSON.stringify(words.map((word) => ({ word, variants: listVariants(word) }))),
  });
  const wordQueries = candidates.map(toWordQuery);
  return wordQueries.includes('') ? '' : wordQueries.join(AND_OPERATOR);
}

export function hasSeveralWords(textQuery: string): boolean {
  return textQuery.includes(AND_OPERATOR);
}
