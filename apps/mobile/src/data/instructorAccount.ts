import type {
  InstructorAccount,
  InstructorInput,
  InstructorProfile,
  PayoutAccountInput,
  ScheduleSettings,
} from '@eightcount/contracts/instructors';
import { routes } from '@eightcount/contracts/routes';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api';
import { teachingKeys, useTeachingMutation } from './teaching';

export function useInstructorAccount(): UseQueryResult<InstructorAccount> {
  const api = useApi();
  return useQuery({
    queryKey: teachingKeys.account,
    queryFn: () => api.request(routes.getInstructorAccount, {}),
  });
}

export function useSaveInstructorProfile(): UseMutationResult<InstructorProfile, Error, InstructorInput> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.account, teachingKeys.styles], (body) =>
    api.request(routes.saveInstructorProfile, { body }),
  );
}

export function useUpdateScheduleSettings(): UseMutationResult<InstructorProfile, Error, ScheduleSettings> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.account], (body) =>
    api.request(routes.updateScheduleSettings, { body }),
  );
}

export function useSavePayoutAccount(): UseMutationResult<void, Error, PayoutAccountInput> {
  const api = useApi();
  return useTeachingMutation([teachingKeys.account, teachingKeys.classes], (body) =>
    api.request(routes.savePayoutAccount, { body }),
  );
}
