import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './httpClient.ts';

/** Runs the jobs of the set-up so far, then registers a device for `user` and returns its token. */
export async function registerDevice(server, user, fields = {}) {
  const registration = { token: randomUUID(), platform: 'ios', ...fields };
  await server.runJobs();
  await getSuccessBody(user.put('/v1/me/device-token', registration));
  return registration.token;
}

/** Runs the jobs, and returns the visible pushes to `token`, oldest first. */
export async function listDeliveredPushes(server, token) {
  await server.runJobs();
  return (await getSuccessBody(server.anonymous.get(`/dev/pushes?token=${token}`))).items;
}

export async function listDeliveredPushTypes(server, token) {
  return (await listDeliveredPushes(server, token)).map((push) => push.data.type);
}

/** Runs the jobs, and returns the e-mails to `user`, oldest first. */
export async function listDeliveredMails(server, user) {
  await server.runJobs();
  return (await getSuccessBody(server.anonymous.get(`/dev/emails?to=${user.email}`))).items;
}

export async function getLatestMail(server, user) {
  return (await listDeliveredMails(server, user)).at(-1);
}

export function disableNotifications(user, category, channel) {
  return getSuccessBody(user.patch('/v1/me/notification-settings', { category, channel, isEnabled: false }));
}
