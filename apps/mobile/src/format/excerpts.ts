const MAX_EXCERPT_LENGTH = 140;

/** Returns the beginning of a long `text`, cut after a sentence or else a word, or null if `text` is short. */
export function findExcerpt(text: string): string | null {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return null;

  const beginning = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  const sentences = /^.{70,}[.!?](?= )/.exec(beginning)?.[0];
  return sentences ?? `${beginning.replace(/ \S{0,20}$/, '')}…`;
}
