import { routes } from '@eightcount/contracts/routes';
import type { PublicUser } from '@eightcount/contracts/users';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from './api';
import { conversationKeys } from './conversations';
import { usePagedQuery, type PagedQuery } from './paging';
import { invalidateQueries } from './queryClient';

const blockKeys = { all: ['blocks'] };

export function useBlockedUsers(): PagedQuery<PublicUser> {
  const api = useApi();
  return usePagedQuery(blockKeys.all, (cursor) =>
    api.request(routes.listBlockedUsers, { query: { cursor } }),
  );
}

function useBlockMutation(
  route: typeof routes.blockUser | typeof routes.unblockUser,
): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api.request(route, { params: { userId } }),
    onSuccess: () => invalidateQueries(queryClient, blockKeys.all, conversationKeys.all),
  });
}

export function useBlockUser(): UseMutationResult<void, Error, string> {
  return useBlockMutation(routes.blockUser);
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  return useBlockMutation(routes.unblockUser);
}
