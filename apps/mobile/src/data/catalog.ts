import type { ClassListing, ClassListQuery, InstructorPage } from '@eightcount/contracts/catalog';
import type { DanceStyle } from '@eightcount/contracts/classes';
import { routes } from '@eightcount/contracts/routes';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { findCachedItem, usePagedQuery, type PagedQuery } from './paging';

export const catalogKeys = {
  all: ['catalog'],
  styles: ['catalog', 'styles'],
  lists: ['catalog', 'list'],
  list: (query: ClassListQuery) => ['catalog', 'list', query] as const,
  class: (classId: string) => ['catalog', 'class', classId] as const,
  instructor: (instructorId: string) => ['catalog', 'instructor', instructorId] as const,
};

export function useDanceStyles(): UseQueryResult<DanceStyle[]> {
  const api = useApi();
  return useQuery({
    queryKey: catalogKeys.styles,
    queryFn: async () => (await api.request(routes.listStyles, {})).items,
  });
}

export function useClassListings(query: ClassListQuery): PagedQuery<ClassListing> {
  const api = useApi();
  return usePagedQuery(catalogKeys.list(query), (cursor) =>
    api.request(routes.listClasses, { query: { ...query, cursor } }),
  );
}

export function useClassListing(classId: string): UseQueryResult<ClassListing> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: catalogKeys.class(classId),
    queryFn: () => api.request(routes.getClass, { params: { id: classId } }),
    initialData: () => findCachedItem<ClassListing>(queryClient, catalogKeys.lists, classId),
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
