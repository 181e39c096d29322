export function formatDayPeriod(minuteOfDay: number): string {
  if (minuteOfDay < 12 * 60) return 'Morning';
  return minuteOfDay < 17 * 60 ? 'Afternoon' : 'Evening';
}
