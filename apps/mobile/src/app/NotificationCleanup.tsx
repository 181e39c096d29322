import { useEffect } from 'react';
import { clearReminders } from '../data/lessonReminders';
import { usePorts } from '../ports/Ports';

/** Mounted while no account is signed in: removes the previous one's reminders and shown notifications. */
export function NotificationCleanup(): null {
  const ports = usePorts();
  useEffect(() => {
    Promise.all([clearReminders(ports), ports.notifications.dismissNotifications()]).catch(
      ports.errorReporter.report,
    );
  }, [ports]);
  return null;
}
