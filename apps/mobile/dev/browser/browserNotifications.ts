// SCAFFOLD
import type { Notifications } from '../../src/ports/Notifications';

export function createBrowserNotifications(): Notifications {
  return {};
}
