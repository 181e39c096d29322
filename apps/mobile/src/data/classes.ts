import type { OwnedClass } from '@eightcount/contracts/availability';
import type {
  ClassCreation,
  ClassDeletion,
  ClassInput,
  DanceClass,
  DanceStyle,
} from '@eightcount/contracts/classes';
import { routes } from '@eightcount/contracts/routes';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { usePagedQuery, type PagedQuery } from './paging';
import { teachingKeys, useTeachingMutation } from './teaching';

export function useMyClasses(): PagedQuery<OwnedClass> {
  const api = useApi();
  return usePagedQuery(teachingKeys.classes, () => api.request(routes.listMyClasses, {}));
}

export function useCreateClass(): UseMutationResult<DanceClass, Error, ClassCreation> {
  const api = useApi();
  // The first class locks the account's currency.
  return useTeachingMutation([teachingKeys.classes, teachingKeys.styles, teachingKeys.account], (body) =>
    api.request(routes.createClass, { body }),
  );
}

export function useUpdateClass(): UseMutationResult<DanceClass, Error, Partial<ClassInput> & { id: string }> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.classes, teachingKeys.styles], ({ id, ...body }) =>
    api.request(routes.updateClass, { params: { id }, body }),
  );
}

export function useDeleteClass(): UseMutationResult<ClassDeletion, Error, string> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.classes], (id) =>
    api.request(routes.deleteClass, { params: { id } }),
  );
}

export function useMyStyles(): UseQueryResult<DanceStyle[]> {
  const api = useApi();
  return useQuery({
    queryKey: teachingKeys.styles,
    queryFn: async () => (await api.request(routes.listMyStyles, {})).items,
  });
}

export function useCreateStyle(): UseMutationResult<DanceStyle, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (name) => api.request(routes.createStyle, { body: { name } }) });
}
