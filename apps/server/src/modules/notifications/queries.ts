import type { NotificationSettings } from '@eightcount/contracts/notifications';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DeviceTokens } from '../../db/schema.ts';

export type Device = Selectable<DeviceTokens>;

/** Lists the user's devices, the most recently registered first. */
export function listDevices(database: Database, userId: string): Promise<Device[]> {
  return database
    .selectFrom('deviceTokens')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .execute();
}

export async function deleteDeviceToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  const optOuts = await database
    .selectFrom('notificationOptOuts')
    .select(['category', 'channel'])
    .where('userId', '=', userId)
    .execute();

  const settings: NotificationSettings = {
    bookings: { push: true, email: true },
    reminders: { push: true, email: true },
    messages: { push: true, email: true },
    reviews: { push: true, email: true },
  };
  for (const { category, channel } of optOuts) settings[category][channel] = false;
  return settings;
}
