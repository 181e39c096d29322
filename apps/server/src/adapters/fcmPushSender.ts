import { getNotificationCategory, getSubjectId } from '@eightcount/contracts/pushPayloads';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { ServiceAccount } from '../config.ts';
import type { Push, PushSender } from '../ports/PushSender.ts';
import { truncateText } from '../truncateText.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
/** FCM and APNs allow 4,096 bytes, including the keys that FCM adds to the APNs payload. */
const MAX_MESSAGE_BYTES = 4096 - 256;

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function toMessage(push: Push): object {
  const { token, data } = push;
  if (!('title' in push)) {
    return {
      token,
      data,
      android: { priority: 'HIGH' },
      apns: {
        headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
        payload: { aps: { 'content-available': 1 } },
      },
    };
  }

  const subjectId = getSubjectId(data);
  // `content-available` wakes the iOS app, so that it updates its reminders.
  const aps = {
    sound: 'default',
    'thread-id': subjectId,
    ...('lesson' in data && { 'content-available': 1 }),
  };
  return {
    token,
    data,
    notification: { title: push.title, body: push.body },
    android: {
      priority: 'HIGH',
      notification: { channel_id: getNotificationCategory(data.type), tag: subjectId },
    },
    apns: { payload: { aps } },
  };
}

function truncateBody(push: Push): Push {
  if (!('body' in push)) return push;
  const envelopeBytes = Buffer.byteLength(JSON.stringify(toMessage({ ...push, body: '' })));
  return { ...push, body: truncateText(push.body, MAX_MESSAGE_BYTES - envelopeBytes) };
}

async function readErrorCode(response: Response): Promise<string | undefined> {
  const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data?.error;
  return error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status;
}

/** Sends to `sendUrl`, a `messages:send` endpoint of the FCM HTTP v1 API. */
export function createFcmEndpointSender(sendUrl: string, getAuthHeaders: () => Promise<Headers>): PushSender {
  return {
    async send(push) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: [...(await getAuthHeaders()), ['content-type', 'application/json']],
        body: JSON.stringify({ message: toMessage(truncateBody(push)) }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const errorCode = await readErrorCode(response);
      if (response.ok) return 'sent';
      // Not every 404: a wrong project id would otherwise delete all tokens.
      if (errorCode === 'UNREGISTERED') return 'unregistered';
      throw new Error(`FCM answered status ${response.status} with error code ${errorCode}`);
    },
  };
}

export function createFcmPushSender({ projectId, clientEmail, privateKey }: ServiceAccount): PushSender {
  // Unlike GoogleAuth, JWT searches neither the environment nor a metadata server for credentials.
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: { timeout: TIMEOUT_MS },
  });
  return createFcmEndpointSender(`https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`, () =>
    authClient.getRequestHeaders(),
  );
}
