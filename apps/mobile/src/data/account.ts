import type { DeletionPreview, ExportLink, Operator, PasswordChange } from '@eightcount/contracts/account';
import type { LessonSummary } from '@eightcount/contracts/bookings';
import { routes } from '@eightcount/contracts/routes';
import type { User } from '@eightcount/contracts/users';
import type { Role } from '@eightcount/domain/roles';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys } from './bookings';

const accountKeys = {
  operator: ['operator'],
  deletionPreview: [...bookingKeys.all, 'deletionPreview'],
  lessonSummary: (role: Role) => [...bookingKeys.all, 'lessonSummary', role] as const,
};

export function useOperator(): UseQueryResult<Operator> {
  const api = useApi();
  return useQuery({ queryKey: accountKeys.operator, queryFn: () => api.request(routes.getOperator, {}) });
}

export function useLessonSummary(role: Role): UseQueryResult<LessonSummary> {
  const api = useApi();
  return useQuery({
    queryKey: accountKeys.lessonSummary(role),
    queryFn: () => api.request(routes.getLessonSummary, { query: { role } }),
  });
}

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const api = useApi();
  return useQuery({
    queryKey: accountKeys.deletionPreview,
    queryFn: () => api.request(routes.getDeletionPreview, {}),
    staleTime: 0,
  });
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.request(routes.changePassword, { body }) });
}

export function useCreateExportLink(): UseMutationResult<ExportLink, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.request(routes.createExportLink, {}) });
}

export function useDeleteAccount(): UseMutationResult<User, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.request(routes.deleteMe, {}) });
}
