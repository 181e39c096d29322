import type { ClassListing } from '@eightcount/contracts/catalog';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { catalogKeys } from './catalog';
import { usePagedQuery, type PagedQuery } from './paging';
import { refreshQueries } from './queryClient';

const savedClassKeys = {
  ids: [...catalogKeys.all, 'savedIds'],
  list: [...catalogKeys.lists, 'saved'],
};

export function useSavedClasses(): PagedQuery<ClassListing> {
  const api = useApi();
  return usePagedQuery(savedClassKeys.list, (cursor) =>
    api.request(routes.listSavedClasses, { query: { cursor } }),
  );
}

function useSavedClassIdsQuery<Data>(select: (classIds: string[]) => Data): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: savedClassKeys.ids,
    queryFn: async () => (await api.request(routes.listSavedClassIds, {})).items,
    select,
  });
}

export function useSavedClassIds(): UseQueryResult<string[]> {
  return useSavedClassIdsQuery((classIds) => classIds);
}

export function useIsClassSaved(classId: string): boolean {
  return useSavedClassIdsQuery((classIds) => classIds.includes(classId)).data ?? false;
}

/** The mutation's variable is whether the class is to be saved. */
export function useSetClassSaved(classId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: `savedClass:${classId}` },
    mutationFn: (isSaved) =>
      api.request(isSaved ? routes.addSavedClass : routes.removeSavedClass, { params: { id: classId } }),
    onSuccess(_response, isSaved) {
      queryClient.setQueryData<string[]>(savedClassKeys.ids, (classIds = []) => {
        const otherIds = classIds.filter((id) => id !== classId);
        return isSaved ? [classId, ...otherIds] : otherIds;
      });
      refreshQueries(queryClient, savedClassKeys.ids, savedClassKeys.list);
    },
  });
}
