import type { Booking } from '@eightcount/contracts/bookings';
import { routes } from '@eightcount/contracts/routes';
import { groupBlackouts, type BlackoutRange } from '@eightcount/domain/blackouts';
import type { AvailabilityRule } from '@eightcount/domain/slots';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { teachingKeys, useTeachingMutation } from './teaching';

export function useSaveAvailability(): UseMutationResult<
  void,
  Error,
  { classId: string; rules: AvailabilityRule[] }
> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.classes], ({ classId, rules }) =>
    api.request(routes.saveAvailability, { params: { id: classId }, body: { rules } }),
  );
}

/** Returns the instructor's upcoming bookings that lie outside their weekly rules or in a blackout. */
export function useConflictingBookings(): UseQueryResult<Booking[]> {
  const api = useApi();
  return useQuery({
    queryKey: teachingKeys.conflictingBookings,
    queryFn: async () => (await api.request(routes.listConflictingBookings, {})).items,
  });
}

export function useBlackoutRanges(): UseQueryResult<BlackoutRange[]> {
  const api = useApi();
  return useQuery({
    queryKey: teachingKeys.blackouts,
    queryFn: async () => groupBlackouts((await api.request(routes.listBlackouts, {})).items),
  });
}

export function useSaveBlackouts(): UseMutationResult<void, Error, BlackoutRange> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.blackouts], ({ date, ...body }) =>
    api.request(routes.saveBlackouts, { params: { date }, body }),
  );
}

export function useDeleteBlackouts(): UseMutationResult<void, Error, BlackoutRange> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.blackouts], ({ date, ...query }) =>
    api.request(routes.deleteBlackouts, { params: { date }, query }),
  );
}
