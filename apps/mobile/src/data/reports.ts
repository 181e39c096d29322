import type { ReportInput } from '@eightcount/contracts/moderation';
import { routes } from '@eightcount/contracts/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from './api';

export function useCreateReport(): UseMutationResult<{ id: string }, Error, ReportInput> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.request(routes.createReport, { body }) });
}
