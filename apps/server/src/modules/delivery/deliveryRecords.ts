import { sql, type Selectable } from 'kysely';
import { batchCalls, batchLookups } from '../../db/batchCalls.ts';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { NotificationDeliveries } from '../../db/schema.ts';
import { isAnyOf } from '../../db/stablePlans.ts';

const findDestinations = batchLookups((database, notificationIds) =>
  database
    .selectFrom('notificationDeliveries')
    .select(['notificationId as id', sql<string[]>`json_agg(destination_id)`.as('destinationIds')])
    .where(isAnyOf('notificationId', notificationIds))
    .groupBy('notificationId'),
);

export async function listDeliveredDestinationIds(
  database: Database,
  notificationId: string,
): Promise<string[]> {
  return (await findDestinations(database, notificationId))?.destinationIds ?? [];
}

// A conflict with a concurrent attempt of one job must not fail the other jobs' records.
const insertRecords = precompileQuery(
  (_database, { records }: Placeholders<{ records: string }>) => sql`
    insert into notification_deliveries (notification_id, destination_id, delivered_at)
    select * from json_to_recordset(${records}) as records ("notificationId" text, "destinationId" text, "deliveredAt" timestamptz)
    on conflict do nothing
  `,
);

export const recordDelivery = batchCalls(
  async (database, records: readonly Selectable<NotificationDeliveries>[]) => {
    await insertRecords(database, { records: JSON.stringify(records) });
    return records;
  },
);
