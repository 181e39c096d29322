import type { Notification } from './notification.ts';

/** The payload of each queued job. Payloads hold ids only, because pg-boss keeps them for days. */
export interface JobPayloads {
  deliverPushes: Notification;
  deliverMails: Notification;
  refreshCatalog: { instructorId: string };
}

export type JobName = keyof JobPayloads;

export const JOB_NAMES: JobName[] = ['deliverPushes', 'deliverMails', 'refreshCatalog'];
