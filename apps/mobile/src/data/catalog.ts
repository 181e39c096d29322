import type {
  ClassCount,
  ClassFilter,
  ClassListing,
  InstructorPage,
  PriceHistogram,
} from '@eightcount/contracts/catalog';
import type { DanceStyle } from '@eightcount/contracts/classes';
import { routes } from '@eightcount/contracts/routes';
import type { CurrencyCode } from '@eightcount/domain/currencies';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from './api';
import { useIsOnline } from './connectivity';
import { findCachedItem, usePagedQuery, type PagedQuery } from './paging';

export const catalogKeys = {
  all: ['catalog'],
  styles: ['catalog', 'styles'],
  lists: ['catalog', 'list'],
  searches: ['catalog', 'list', 'search'],
  list: (filter: ClassFilter) => ['catalog', 'list', filter.query ? 'search' : 'browse', filter] as const,
  count: (filter: ClassFilter) => ['catalog', 'count', filter] as const,
  priceHistogram: (currency: CurrencyCode) => ['catalog', 'priceHistogram', currency] as const,
  class: (classId: string) => ['catalog', 'class', classId] as const,
  instructors: ['catalog', 'instructor'],
  instructor: (instructorId: string) => ['catalog', 'instructor', instructorId] as const,
};

export function useDanceStyles(): UseQueryResult<DanceStyle[]> {
  const api = useApi();
  return useQuery({
    queryKey: catalogKeys.styles,
    queryFn: async () => (await api.request(routes.listStyles, {})).items,
  });
}

/** While a changed `filter` loads, the previous classes stay. Offline they do not, since nothing would replace them. */
export function useClassListings(filter: ClassFilter): PagedQuery<ClassListing> {
  const api = useApi();
  const queryClient = useQueryClient();
  const listings = usePagedQuery(
    catalogKeys.list(filter),
    (cursor) => api.request(routes.listClasses, { query: { ...filter, cursor } }),
    { keepsPreviousItems: useIsOnline() },
  );
  // Typing makes many searches, which would evict Browse itself from the offline cache.
  useEffect(
    () => queryClient.removeQueries({ queryKey: catalogKeys.searches, type: 'inactive' }),
    [queryClient, filter.query],
  );
  return listings;
}

export function useClassCount(filter: ClassFilter): UseQueryResult<ClassCount> {
  const api = useApi();
  return useQuery({
    queryKey: catalogKeys.count(filter),
    queryFn: () => api.request(routes.countClasses, { query: filter }),
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

export function usePriceHistogram(currency: CurrencyCode): UseQueryResult<PriceHistogram> {
  const api = useApi();
  return useQuery({
    queryKey: catalogKeys.priceHistogram(currency),
    queryFn: () => api.request(routes.getPriceHistogram, { query: { currency } }),
  });
}

function findCachedListing(queryClient: QueryClient, classId: string): ClassListing | undefined {
  return (
    findCachedItem<ClassListing>(queryClient, catalogKeys.lists, classId) ??
    queryClient
      .getQueriesData<InstructorPage>({ queryKey: catalogKeys.instructors })
      .flatMap(([, instructor]) => instructor?.classes ?? [])
      .find((listing) => listing.id === classId)
  );
}

export function useClassListing(classId: string): UseQueryResult<ClassListing> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: catalogKeys.class(classId),
    queryFn: () => api.request(routes.getClass, { params: { id: classId } }),
    initialData: () => findCachedListing(queryClient, classId),
    initialDataUpdatedAt: 0,
  });
}

export function useInstructorPage(instructorId: string): UseQueryResult<InstructorPage> {
  const api = useApi();
  return useQuery({
    queryKey: catalogKeys.instructor(instructorId),
    queryFn: () => api.request(routes.getInstructor, { params: { id: instructorId } }),
  });
}
