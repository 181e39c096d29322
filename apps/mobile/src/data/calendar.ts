import type { CalendarFeed, Lesson } from '@eightcount/contracts/calendar';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys } from './bookings';
import { invalidateQueries } from './queryClient';

const calendarKeys = {
  feed: ['calendarFeed'],
  upcomingLessons: [...bookingKeys.all, 'upcomingLessons'],
};

export function useUpcomingLessons(): UseQueryResult<Lesson[]> {
  const api = useApi();
  return useQuery({
    queryKey: calendarKeys.upcomingLessons,
    queryFn: async () => (await api.request(routes.listUpcomingLessons, {})).items,
    staleTime: 0,
  });
}

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const api = useApi();
  return useQuery({ queryKey: calendarKeys.feed, queryFn: () => api.request(routes.getCalendarFeed, {}) });
}

function useFeedMutation(
  sendRequest: () => Promise<CalendarFeed>,
): UseMutationResult<CalendarFeed, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (feed) => queryClient.setQueryData(calendarKeys.feed, feed),
    // If only the response was lost, the cached URL is revoked.
    onError: () => void invalidateQueries(queryClient, calendarKeys.feed),
  });
}

export function useCreateCalendarFeed(): UseMutationResult<CalendarFeed, Error, void> {
  const api = useApi();
  return useFeedMutation(() => api.request(routes.createCalendarFeed, {}));
}

export function useDeleteCalendarFeed(): UseMutationResult<CalendarFeed, Error, void> {
  const api = useApi();
  return useFeedMutation(async () => {
    await api.request(routes.deleteCalendarFeed, {});
    return { url: null };
  });
}
