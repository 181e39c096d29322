import type { NotificationSetting, NotificationSettings } from '@eightcount/contracts/notifications';
import type { Dependencies } from '../../dependencies.ts';
import { getNotificationSettings } from './queries.ts';

export async function updateNotificationSetting(
  { database }: Dependencies,
  { actorId, category, channel, isEnabled }: NotificationSetting & { actorId: string },
): Promise<NotificationSettings> {
  const optOut = { userId: actorId, category, channel };
  if (isEnabled) {
    await database
      .deleteFrom('notificationOptOuts')
      .where((eb) => eb.and(optOut))
      .execute();
  } else {
    await database
      .insertInto('notificationOptOuts')
      .values(optOut)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return getNotificationSettings(database, actorId);
}
