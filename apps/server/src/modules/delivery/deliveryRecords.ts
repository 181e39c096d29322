import { sql } from 'kysely';
import { batchInserts, batchLookups } from '../../db/batchCalls.ts';
import type { Database } from '../../db/database.ts';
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

export const recordDelivery = batchInserts('notificationDeliveries');
