import type { Earnings, LessonEarnings } from '@eightcount/contracts/earnings';
import { routes } from '@eightcount/contracts/routes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys } from './bookings';
import { usePagedQuery, type PagedQuery } from './paging';

const earningsKeys = {
  totals: [...bookingKeys.all, 'earnings', 'totals'],
  lessons: [...bookingKeys.all, 'earnings', 'lessons'],
};

export function useEarnings(): UseQueryResult<Earnings> {
  const api = useApi();
  return useQuery({ queryKey: earningsKeys.totals, queryFn: () => api.request(routes.getEarnings, {}) });
}

export function useLessonEarnings(): PagedQuery<LessonEarnings & { id: string }> {
  const api = useApi();
  return usePagedQuery(earningsKeys.lessons, async (cursor) => {
    const page = await api.request(routes.listLessonEarnings, { query: { cursor } });
    return { ...page, items: page.items.map((lesson) => ({ ...lesson, id: lesson.bookingId })) };
  });
}
