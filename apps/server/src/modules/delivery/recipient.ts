import type { NotificationSettings } from '@eightcount/contracts/notifications';
import type { TimeFormat } from '@eightcount/domain/timeLabels';
import type { Database } from '../../db/database.ts';
import { getNotificationSettings, listDevices, type Device } from '../notifications/queries.ts';
import { getUser } from '../users/queries.ts';

export interface Recipient {
  id: string;
  email: string;
  timeFormat: TimeFormat;
  devices: Device[];
  settings: NotificationSettings;
}

/** Returns undefined for a deleted user. */
export async function findRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  const { email, timeZone } = await getUser(database, userId);
  if (!email) return undefined;

  const devices = await listDevices(database, userId);
  return {
    id: userId,
    email,
    timeFormat: { timeZone, uses24HourClock: devices[0]?.uses24HourClock ?? true },
    devices,
    settings: await getNotificationSettings(database, userId),
  };
}
