import { getNotificationCategory, type PushPayload } from '@eightcount/contracts/pushPayloads';
import type { Push } from '../../ports/PushSender.ts';
import type { MailTemplate } from '../notifications/mailTemplate.ts';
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
  if (mail && channels.email) {
    deliveries.push(createMailDelivery(recipient, { ...mail, footer: SETTINGS_FOOTER }));
  }
  return deliveries;
}
