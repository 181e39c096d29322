import type { NotificationSettings } from '@eightcount/contracts/notifications';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB, NotificationOptOuts } from '../../db/schema.ts';

type OptOut = Pick<NotificationOptOuts, 'category' | 'channel'>;

export async function deleteDeviceToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}

export function selectOptOuts(
  database: Database,
  userId: Expression<string> | string,
): SelectQueryBuilder<DB, 'notificationOptOuts', OptOut> {
  return database
    .selectFrom('notificationOptOuts')
    .select(['category', 'channel'])
    .where('userId', '=', userId);
}

export function toNotificationSettings(optOuts: OptOut[]): NotificationSettings {
  const settings: NotificationSettings = {
    bookings: { push: true, email: true },
    reminders: { push: true, email: true },
    messages: { push: true, email: true },
    reviews: { push: true, email: true },
  };
  for (const { category, channel } of optOuts) settings[category][channel] = false;
  return settings;
}

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  return toNotificationSettings(await selectOptOuts(database, userId).execute());
}
