import { addMs, DAY_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';

/** As long as pg-boss keeps a job that waits for its retry. */
const DELIVERY_RECORD_LIFETIME_MS = 14 * DAY_MS;

export async function deleteOldDeliveryRecords({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('notificationDeliveries')
    .where('deliveredAt', '<', addMs(clock.now(), -DELIVERY_RECORD_LIFETIME_MS))
    .execute();
}
