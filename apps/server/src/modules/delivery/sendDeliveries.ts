import type { Dependencies } from '../../dependencies.ts';
import { deleteDeviceToken } from '../notifications/queries.ts';
import { renderMail } from '../notifications/renderMail.ts';
import type { Delivery } from './deliveries.ts';
import { listDeliveredDestinationIds, recordDelivery } from './deliveryRecords.ts';

async function sendDelivery(
  { database, clock, mailSender, pushSender }: Dependencies,
  notificationId: string,
  delivery: Delivery,
): Promise<void> {
  if (delivery.channel === 'email') {
    await mailSender.send({ ...renderMail(delivery.template), to: delivery.to });
  } else if ((await pushSender.send(delivery.push)) === 'unregistered') {
    await deleteDeviceToken(database, delivery.push.token);
  }
  await recordDelivery(database, {
    notificationId,
    destinationId: delivery.destinationId,
    deliveredAt: clock.now(),
  });
}

/** Sends the deliveries that no earlier attempt sent. If one fails, the others are still sent before it throws. */
export async function sendDeliveries(
  dependencies: Dependencies,
  notificationId: string,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const deliveredDestinationIds = await listDeliveredDestinationIds(dependencies.database, notificationId);

  const results = await Promise.allSettled(
    deliveries
      .filter((delivery) => !deliveredDestinationIds.includes(delivery.destinationId))
      .map((delivery) => sendDelivery(dependencies, notificationId, delivery)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
