// SCAFFOLD
export function NotificationSettingsScreen(): null {
  return null;
}
