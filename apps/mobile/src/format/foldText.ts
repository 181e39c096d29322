/** Removes letter case, accents, spaces and hyphens, for matching: `Hip-Hop` gives `hiphop`. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s−-]/g, '');
}
