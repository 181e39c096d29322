import type { NotificationSetting, NotificationSettings } from '@eightcount/contracts/notifications';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationPermission } from '../ports/Notifications';
import { usePorts } from '../ports/Ports';
import { useApi } from './api';
import { invalidateQueries } from './queryClient';

const notificationKeys = {
  permission: ['notifications', 'permission'],
  settings: ['notifications', 'settings'],
};

/** Returns the system's permission, which is read again whenever the app resumes. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = usePorts();
  return useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestNotificationPermission(): UseMutationResult<NotificationPermission, Error, void> {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(notificationKeys.permission, permission),
  });
}

export function useRegisterDevice(): UseMutationResult<void, Error, { uses24HourClock: boolean }> {
  const api = useApi();
  const { notifications } = usePorts();
  return useMutation({
    async mutationFn({ uses24HourClock }) {
      const pushToken = await notifications.getPushToken();
      if (pushToken) await api.request(routes.saveDeviceToken, { body: { ...pushToken, uses24HourClock } });
    },
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApi();
  return useQuery({
    queryKey: notificationKeys.settings,
    queryFn: () => api.request(routes.getNotificationSettings, {}),
  });
}

/** Shows the change at once, and takes it back if the server does not store it. */
export function useUpdateNotificationSetting(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationSetting
> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedSetting({ category, channel, isEnabled }: NotificationSetting): void {
    queryClient.setQueryData<NotificationSettings>(
      notificationKeys.settings,
      (settings) => settings && { ...settings, [category]: { ...settings[category], [channel]: isEnabled } },
    );
  }

  return useMutation({
    // Mutations of one scope are sent in order, so the last tap on a switch wins.
    scope: { id: 'notificationSettings' },
    mutationFn: (body) => api.request(routes.updateNotificationSetting, { body }),
    async onMutate(setting) {
      await queryClient.cancelQueries({ queryKey: notificationKeys.settings });
      setCachedSetting(setting);
    },
    onError(_error, setting) {
      setCachedSetting({ ...setting, isEnabled: !setting.isEnabled });
      void invalidateQueries(queryClient, notificationKeys.settings);
    },
  });
}
