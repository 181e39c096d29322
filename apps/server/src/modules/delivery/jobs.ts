import { HOUR_MS, MINUTE_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { deleteOldDeliveryRecords } from './deleteOldDeliveryRecords.ts';
import { deliverNotification } from './deliverNotification.ts';
import { enqueueBookingReminders } from './enqueueBookingReminders.ts';
import { enqueueUnreadMessageMails } from './enqueueUnreadMessageMails.ts';

export const deliveryJobs: PeriodicJob[] = [
  { name: 'enqueueBookingReminders', intervalMs: 5 * MINUTE_MS, run: enqueueBookingReminders },
  { name: 'enqueueUnreadMessageMails', intervalMs: MINUTE_MS, run: enqueueUnreadMessageMails },
  { name: 'deleteOldDeliveryRecords', intervalMs: HOUR_MS, run: deleteOldDeliveryRecords },
];

export async function startDeliveryWorkers(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker('deliverPushes', (notification) =>
    deliverNotification(dependencies, notification, 'push'),
  );
  await dependencies.jobQueue.startWorker('deliverMails', (notification) =>
    deliverNotification(dependencies, notification, 'email'),
  );
}
