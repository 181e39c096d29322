import type { NotificationSettings } from '@eightcount/contracts/notifications';
import type { TimeFormat } from '@eightcount/domain/timeLabels';
import { sql, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { batchLookups } from '../../db/batchCalls.ts';
import type { Database } from '../../db/database.ts';
import type { DeviceTokens } from '../../db/schema.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import { selectOptOuts, toNotificationSettings } from '../notifications/queries.ts';

type Device = Pick<Selectable<DeviceTokens>, 'sessionId' | 'token' | 'uses24HourClock'>;

export interface Recipient {
  id: string;
  email: string;
  timeFormat: TimeFormat;
  /** The most recently registered first. */
  devices: Device[];
  settings: NotificationSettings;
}

const userDevices = sql<Device[]>`(
  select coalesce(json_agg(
    json_build_object('sessionId', session_id, 'token', token, 'uses24HourClock', uses24_hour_clock)
    order by registered_at desc
  ), '[]')
  from device_tokens where user_id = users.id
)`;

const findRecipientRow = batchLookups((database, ids) =>
  database
    .selectFrom('users')
    .select(['id', 'email', 'timeZone', userDevices.as('devices')])
    .select(jsonArrayFrom(selectOptOuts(database, sql.ref('users.id'))).as('optOuts'))
    .where(isAnyOf('id', ids)),
);

/** Returns undefined for a deleted user. */
export async function findRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  const user = await findRecipientRow(database, userId);
  if (!user?.email) return undefined;

  const { email, timeZone, devices, optOuts } = user;
  return {
    id: userId,
    email,
    timeFormat: { timeZone, uses24HourClock: devices[0]?.uses24HourClock ?? true },
    devices,
    settings: toNotificationSettings(optOuts),
  };
}
