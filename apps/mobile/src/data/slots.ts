import { routes } from '@eightcount/contracts/routes';
import type { SlotList } from '@eightcount/contracts/slots';
import { addDays, type LocalDate } from '@eightcount/domain/localDates';
import { DAY_MS } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS } from '@eightcount/domain/slots';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { useNow } from './clock';

export const slotKeys = {
  all: ['slots'],
  class: (classId: string) => ['slots', 'class', classId] as const,
  booking: (bookingId: string) => ['slots', 'booking', bookingId] as const,
};

/** Returns the whole booking horizon, so that the calendar changes months without a request. */
function useBookableDateRange(): { from: LocalDate; to: LocalDate } {
  const { date } = toLocalDateTime(useNow(DAY_MS), 'UTC');
  // A day on each side covers the offset of any teaching zone.
  return { from: addDays(date, -1), to: addDays(date, BOOKING_HORIZON_MS / DAY_MS + 1) };
}

export function useClassSlots(classId: string): UseQueryResult<SlotList> {
  const api = useApi();
  const query = useBookableDateRange();
  return useQuery({
    queryKey: slotKeys.class(classId),
    queryFn: () => api.request(routes.listClassSlots, { params: { id: classId }, query }),
    staleTime: 0,
  });
}

export function useRescheduleSlots(bookingId: string): UseQueryResult<SlotList> {
  const api = useApi();
  const query = useBookableDateRange();
  return useQuery({
    queryKey: slotKeys.booking(bookingId),
    queryFn: () => api.request(routes.listRescheduleSlots, { params: { id: bookingId }, query }),
    staleTime: 0,
  });
}
