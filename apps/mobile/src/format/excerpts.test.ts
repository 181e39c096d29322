import { findExcerpt } from './excerpts';

test.each([
  ['has no excerpt at 140 characters', 'a'.repeat(140), null],
  ['is cut after its last whole sentence', `${'a'.repeat(99)}. ${'b'.repeat(50)}`, `${'a'.repeat(99)}.`],
  ['is otherwise cut after a word', `${'a'.repeat(130)} ${'b'.repeat(15)}`, `${'a'.repeat(130)}…`],
  ['is never cut inside an emoji', '💃'.repeat(141), `${'💃'.repeat(140)}…`],
])('a text %s', (_description, text, expectedExcerpt) => {
  expect(findExcerpt(text)).toBe(expectedExcerpt);
});
