// SCAFFOLD
export function CalendarFeedScreen(): null {
  return null;
}
