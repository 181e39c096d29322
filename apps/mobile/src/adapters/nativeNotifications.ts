// SCAFFOLD
import type { Notifications } from '../ports/Notifications';

export function createNativeNotifications(): Notifications {
  return {};
}
