import type { Review, ReviewInput } from '@eightcount/contracts/reviews';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys, updateCachedBooking } from './bookings';
import { catalogKeys } from './catalog';
import { usePagedQuery, type PagedQuery } from './paging';
import { invalidateQueries } from './queryClient';

const reviewKeys = {
  all: [...bookingKeys.all, 'reviews'],
  list: (subjectId: string) => [...reviewKeys.all, 'list', subjectId],
  booking: (bookingId: string) => [...reviewKeys.all, 'booking', bookingId],
};

export function useReviews(subjectType: 'instructor' | 'class', id: string): PagedQuery<Review> {
  const api = useApi();
  const route = subjectType === 'class' ? routes.listClassReviews : routes.listInstructorReviews;
  return usePagedQuery(reviewKeys.list(id), (cursor) =>
    api.request(route, { params: { id }, query: { cursor } }),
  );
}

export function useBookingReview(bookingId: string, isEnabled: boolean): UseQueryResult<Review | null> {
  const api = useApi();
  return useQuery({
    queryKey: reviewKeys.booking(bookingId),
    queryFn: async () => (await api.request(routes.getBookingReview, { params: { id: bookingId } })).review,
    enabled: isEnabled,
  });
}

export function useCreateReview(bookingId: string): UseMutationResult<Review, Error, ReviewInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request(routes.createReview, { params: { id: bookingId }, body }),
    onSuccess(review) {
      queryClient.setQueryData(reviewKeys.booking(bookingId), review);
      updateCachedBooking(queryClient, bookingId, { hasReview: true });
      void invalidateQueries(queryClient, catalogKeys.all);
    },
    onSettled: () => void invalidateQueries(queryClient, bookingKeys.all),
  });
}

export function useReplyToReview(reviewId: string): UseMutationResult<Review, Error, { text: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request(routes.replyToReview, { params: { id: reviewId }, body }),
    onSuccess: () => invalidateQueries(queryClient, reviewKeys.all),
  });
}
