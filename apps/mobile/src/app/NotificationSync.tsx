import { useEffect, useState, type ReactNode } from 'react';
import { useIsForeground } from '../data/appLifecycle';
import { useUpcomingLessons } from '../data/calendar';
import { useIsOnline } from '../data/connectivity';
import { clearReminders, scheduleReminders } from '../data/lessonReminders';
import { useLocale } from '../data/locale';
import { useNotificationPermission, useNotificationSettings, useRegisterDevice } from '../data/notifications';
import { useServices } from '../data/services';
import { useUser } from '../data/session';
import { usePorts } from '../ports/Ports';
import { NotificationPermissionPrompt } from './NotificationPermissionPrompt';
import { useForegroundPushes } from './useForegroundPushes';

/** Registers the push token at each start, resume and reconnection, which also repeats a failed registration. */
function useDeviceRegistration(): void {
  const { notifications } = usePorts();
  const { uses24HourClock } = useLocale();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: registerDevice } = useRegisterDevice();

  useEffect(() => {
    if (isOnline && isForeground) registerDevice({ uses24HourClock });
    return notifications.subscribeToTokenChanges(() => registerDevice({ uses24HourClock }));
  }, [isForeground, isOnline, notifications, registerDevice, uses24HourClock]);
}

function useLessonReminders(): void {
  const ports = usePorts();
  const { clockStore } = useServices();
  const userId = useUser().id;
  const isPermitted = useNotificationPermission() === 'granted';
  const isEnabled = useNotificationSettings().data?.reminders.push;
  const { data, dataUpdatedAt } = useUpcomingLessons();
  const [mountedAtMs] = useState(Date.now);
  // The cache of an earlier run would undo the pushes that arrived since.
  const lessons = dataUpdatedAt >= mountedAtMs ? data : undefined;

  useEffect(() => {
    if (isEnabled === false) clearReminders(ports).catch(ports.errorReporter.report);
  }, [isEnabled, ports]);

  // `dataUpdatedAt` repeats this for an unchanged list, because a push may have changed the reminders in between.
  useEffect(() => {
    if (!isEnabled || !isPermitted || !lessons) return;
    const schedule = { userId, lessons, clockOffsetMs: clockStore.getState().offsetMs };
    scheduleReminders(ports, schedule).catch(ports.errorReporter.report);
  }, [clockStore, dataUpdatedAt, isEnabled, isPermitted, lessons, ports, userId]);
}

/** Connects the signed-in account to the device's notifications. */
export function NotificationSync(): ReactNode {
  useDeviceRegistration();
  useLessonReminders();
  useForegroundPushes();
  return useNotificationPermission() === 'undetermined' && <NotificationPermissionPrompt />;
}
