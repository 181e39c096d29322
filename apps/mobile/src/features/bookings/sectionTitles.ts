import type { Booking, BookingView } from '@eightcount/contracts/bookings';
import { addDays, type LocalDate } from '@eightcount/domain/localDates';
import { getWeekStart } from '@eightcount/domain/months';
import { formatDayMonth } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { formatMonthYear } from '../../format/dates';
import type { LocaleSettings } from '../../ports/Localization';

function formatWeek(date: LocalDate, today: LocalDate, firstWeekday: number): string {
  const weekStart = getWeekStart(date, firstWeekday);
  if (weekStart <= today) return 'This week';
  return weekStart <= addDays(today, 7) ? 'Next week' : `Week of ${formatDayMonth(weekStart)}`;
}

/** Returns each section's title by the id of its first booking. Pending requests are ordered by expiry, and have none. */
export function getSectionTitles(
  bookings: Pick<Booking, 'id' | 'startUtc'>[],
  view: BookingView,
  today: LocalDate,
  { timeZone, firstWeekday }: Pick<LocaleSettings, 'timeZone' | 'firstWeekday'>,
): Map<string, string> {
  const titleByBookingId = new Map<string, string>();
  if (view === 'pending') return titleByBookingId;

  let previousTitle: string | undefined;
  for (const { id, startUtc } of bookings) {
    const { date } = toLocalDateTime(new Date(startUtc), timeZone);
    const title = view === 'upcoming' ? formatWeek(date, today, firstWeekday) : formatMonthYear(date);
    if (title !== previousTitle) titleByBookingId.set(id, title);
    previousTitle = title;
  }
  return titleByBookingId;
}
