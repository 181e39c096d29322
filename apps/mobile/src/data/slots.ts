import { routes } from '@eightcount/contracts/routes';
import type { SlotList } from '@eightcount/contracts/slots';
import { addDays } from '@eightcount/domain/localDates';
import { DAY_MS } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS } from '@eightcount/domain/slots';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { useNow } from './clock';

export const slotKeys = {
  all: ['slots'],
  class: (classId: string) => ['slots', 'class', classId] as const,
};

/** Returns every open slot of a class, so that the calendar changes months without a request. */
export function useClassSlots(classId: string): UseQueryResult<SlotList> {
  const api = useApi();
  const { date } = toLocalDateTime(useNow(DAY_MS), 'UTC');
  // A day on each side covers the offset of any teaching zone.
  const query = { from: addDays(date, -1), to: addDays(date, BOOKING_HORIZON_MS / DAY_MS + 1) };
  return useQuery({
    queryKey: slotKeys.class(classId),
    queryFn: () => api.request(routes.listClassSlots, { params: { id: classId }, query }),
    staleTime: 0,
  });
}
