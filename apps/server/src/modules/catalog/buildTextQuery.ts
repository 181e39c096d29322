import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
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
const queryWordCandidates = precompileQuery(
  (_database, { words }: Placeholders<{ words: string }>) => sql<WordCandidates>`
    select word, completions,
      array(select distinct term from term_variants where completions = '{}' and variant = any(variants)) as similar_terms
    from json_to_recordset(${words}) as words (word text, variants text[]),
      coalesce(array(
        select term from vocabulary where term >= word and term < word || chr(${sql.lit(LAST_CODE_POINT)})
        order by term limit ${sql.lit(MAX_COMPLETION_COUNT + 1)}
      )) as completions
  `,
);

/** Words and terms hold letters and digits only, so they need no escaping in a `tsquery`. */
function toWordQuery({ word, completions, similarTerms }: WordCandidates): string {
  if (completions.length > MAX_COMPLETION_COUNT) return `'${word}':*`;
  const terms = new Set([word, ...completions, ...listClosestTerms(word, similarTerms)]);
  return `(${[...terms].map((term) => `'${term}'`).join(' | ')})`;
}

/** Returns a `tsquery` that requires each word of `text`, completed or corrected. It is empty if `text` has no word. */
export async function buildTextQuery(database: Database, text: string): Promise<string> {
  const words = listQueryWords(await foldText(database, text));
  if (words.length === 0) return '';
  const candidates = await queryWordCandidates(database, {
    words: JSON.stringify(words.map((word) => ({ word, variants: listVariants(word) }))),
  });
  return candidates.map(toWordQuery).join(AND_OPERATOR);
}

export function hasSeveralWords(textQuery: string): boolean {
  return textQuery.includes(AND_OPERATOR);
}
