import { getNotificationCategory, type PushPayload } from '@eightcount/contracts/pushPayloads';
import { addMs, DAY_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import type { Push } from '../../ports/PushSender.ts';
import type { MailTemplate } from '../notifications/mailTemplate.ts';
import { deleteDeviceToken } from '../notifications/queries.ts';
import { renderMail } from '../notifications/renderMail.ts';
import type { Recipient } from './recipient.ts';

/** One push or e-mail. `destinationId` is the session id of a device, or the user id of a mailbox. */
export type Delivery = { destinationId: string } & (
  { channel: 'push'; push: Push } | { channel: 'email'; to: string; template: MailTemplate }
);

export interface NotificationContent {
  data: PushPayload;
  alert?: { title: string; body: string };
  mail?: Omit<MailTemplate, 'footer'>;
}

/** As long as pg-boss keeps a job that waits for its retry. */
const DELIVERY_RECORD_LIFETIME_MS = 14 * DAY_MS;
const SETTINGS_FOOTER =
  'Choose which e-mails you get in the Eightcount app, under Profile, then Notifications.';

export function createMailDelivery(recipient: Recipient, template: MailTemplate): Delivery {
  return { destinationId: recipient.id, channel: 'email', to: recipient.email, template };
}

/** Returns the deliveries of `content` that the recipient's settings allow. */
export function createDeliveries(
  recipient: Recipient,
  { data, alert, mail }: NotificationContent,
): Delivery[] {
  const channels = recipient.settings[getNotificationCategory(data.type)];
  const allowedAlert = channels.push ? alert : undefined;
  // A changed lesson reaches the devices even without an alert, because their reminders depend on it.
  const devices = allowedAlert || 'lesson' in data ? recipient.devices : [];

  const deliveries: Delivery[] = devices.map(({ sessionId, token }) => ({
    destinationId: sessionId,
    channel: 'push',
    push: { token, data, ...allowedAlert },
  }));
  if (mail && channels.email)
    deliveries.push(createMailDelivery(recipient, { ...mail, footer: SETTINGS_FOOTER }));
  return deliveries;
}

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
  await database
    .insertInto('notificationDeliveries')
    .values({ notificationId, destinationId: delivery.destinationId, deliveredAt: clock.now() })
    .execute();
}

/** Sends the deliveries that no earlier attempt sent. If one fails, the others are still sent before it throws. */
export async function sendDeliveries(
  dependencies: Dependencies,
  notificationId: string,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const records = await dependencies.database
    .selectFrom('notificationDeliveries')
    .select('destinationId')
    .where('notificationId', '=', notificationId)
    .execute();
  const reachedDestinationIds = new Set(records.map((record) => record.destinationId));

  const results = await Promise.allSettled(
    deliveries
      .filter((delivery) => !reachedDestinationIds.has(delivery.destinationId))
      .map((delivery) => sendDelivery(dependencies, notificationId, delivery)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

export async function deleteOldDeliveryRecords({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('notificationDeliveries')
    .where('deliveredAt', '<', addMs(clock.now(), -DELIVERY_RECORD_LIFETIME_MS))
    .execute();
}
