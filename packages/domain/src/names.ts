export const DELETED_USER_NAME = 'Deleted user';

export function getFirstName(displayName: string): string {
  if (displayName === DELETED_USER_NAME) return displayName;
  return displayName.split(' ')[0] || 'Someone';
}

export function getInitials(displayName: string): string {
  const words = displayName.split(' ').slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
