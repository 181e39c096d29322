import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { bookingKeys } from './bookings';
import { catalogKeys } from './catalog';
import { invalidateQueries } from './queryClient';
import { slotKeys } from './slots';

export const teachingKeys = {
  account: ['teaching', 'account'],
  classes: ['teaching', 'classes'],
  styles: ['teaching', 'styles'],
  blackouts: ['teaching', 'blackouts'],
  conflictingBookings: [...bookingKeys.all, 'conflicting'],
};

/** A change to what an instructor offers. It resolves once the queries under `changedKeys` hold the change. */
export function useTeachingMutation<Result, Input>(
  changedKeys: QueryKey[],
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      void invalidateQueries(queryClient, catalogKeys.all, slotKeys.all, teachingKeys.conflictingBookings);
      return invalidateQueries(queryClient, ...changedKeys);
    },
    // A request whose response was lost may have been applied.
    onError: () => void invalidateQueries(queryClient, ...changedKeys),
  });
}
