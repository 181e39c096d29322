import { hasUnspacedScript } from './searchTerms.ts';

const MIN_LENGTH_FOR_ONE_ERROR = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 7;
const VARIANT_PREFIX_LENGTH = 6;

function getAllowedErrorCount(word: string): number {
  if (word.length < MIN_LENGTH_FOR_ONE_ERROR || hasUnspacedScript(word)) return 0;
  return word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
}

function listDeletions(characters: string[], maxDeletionCount: number): string[] {
  if (maxDeletionCount === 0) return [characters.join('')];
  return [
    characters.join(''),
    ...characters.flatMap((_character, index) =>
      listDeletions(characters.toSpliced(index, 1), maxDeletionCount - 1),
    ),
  ];
}

/**
 * Returns the beginning of `word` with up to its allowed number of letters deleted. A word and its
 * misspelling share a variant ("salsa" and "slasa" share "sasa"), so an index finds one from the other.
 */
export function listVariants(word: string): string[] {
  return [...new Set(listDeletions([...word].slice(0, VARIANT_PREFIX_LENGTH), getAllowedErrorCount(word)))];
}

/** Returns whether at most `errorCount` insertions, deletions, substitutions or transpositions make `word` a prefix of `term`. */
function isPrefixWithErrors(word: string, term: string, errorCount: number): boolean {
  if (term.startsWith(word)) return true;
  if (errorCount === 0) return false;
  if (word[0] === term[0]) return isPrefixWithErrors(word.slice(1), term.slice(1), errorCount);

  const isTransposed = word[0] === term[1] && word[1] === term[0];
  return (
    (isTransposed && isPrefixWithErrors(word.slice(2), term.slice(2), errorCount - 1)) ||
    isPrefixWithErrors(word.slice(1), term.slice(1), errorCount - 1) ||
    isPrefixWithErrors(word.slice(1), term, errorCount - 1) ||
    isPrefixWithErrors(word, term.slice(1), errorCount - 1)
  );
}

/** Returns those of `terms` that begin with `word` after the fewest corrections. */
export function listClosestTerms(word: string, terms: string[]): string[] {
  for (let errorCount = 1; errorCount <= getAllowedErrorCount(word); errorCount++) {
    const closestTerms = terms.filter((term) => isPrefixWithErrors(word, term, errorCount));
    if (closestTerms.length > 0) return closestTerms;
  }
  return [];
}
