export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const words = displayName.split(' ').slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
