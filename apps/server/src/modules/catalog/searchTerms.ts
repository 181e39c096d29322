import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/** Bounds the size of a long word's suffixes. */
const MAX_TERM_LENGTH = 32;

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const ASCII_PATTERN = /^\p{ASCII}*$/u;

/** Scripts that do not separate words, or compounds, with spaces. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

/** Returns `text` without accents, letter case and compatibility forms such as full-width letters. */
export async function foldText(database: Database, text: string): Promise<string> {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();

  const { unaccentedText } = await database
    .selectNoFrom(sql<string>`unaccent(${text.normalize('NFKC')})`.as('unaccentedText'))
    .executeTakeFirstOrThrow();
  // PostgreSQL's lower() depends on the database's locale.
  return unaccentedText.toLowerCase();
}

function splitWords(foldedText: string): string[] {
  return [...new Set(foldedText.match(WORD_PATTERN))];
}

function truncateTerm(term: string): string {
  return [...term].slice(0, MAX_TERM_LENGTH).join('');
}

/** Returns the distinct runs of letters and digits in a search. */
export function listQueryWords(foldedText: string): string[] {
  return splitWords(foldedText).map(truncateTerm);
}

export function hasUnspacedScript(word: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(word);
}

function listSuffixes(word: string): string[] {
  return [...word].map((_character, index, characters) => characters.slice(index).join(''));
}

/** Returns the terms under which a text is indexed. A searched word matches the terms that begin with it. */
export function listSearchTerms(foldedText: string): string[] {
  // "k-pop" is also indexed as "kpop".
  const words = splitWords(`${foldedText} ${foldedText.replace(/['-]/g, '')}`);
  // A prefix of a suffix is a substring.
  return words.flatMap((word) => (hasUnspacedScript(word) ? listSuffixes(word) : word)).map(truncateTerm);
}
