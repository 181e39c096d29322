import { applyLessonPush } from '../data/lessonReminders';
import type { Ports } from '../ports/Ports';

/** The entry point calls this, because a push can start the app without mounting any component. */
export function registerBackgroundPushHandler(ports: Ports): void {
  ports.notifications.setBackgroundPushHandler((push) =>
    applyLessonPush(ports, push.data).catch(ports.errorReporter.report),
  );
}
