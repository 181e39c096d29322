// SCAFFOLD
import type { Notifications } from '../../src/ports/Notifications';

export function createFakeNotifications(): Notifications {
  return {};
}
