import { FREE_CANCELLATION_NOTICE_MS } from '@eightcount/domain/bookingDeadlines';
import { addMs } from '@eightcount/domain/durations';
import {
  EXPIRY_REMINDER_LEAD_TIME_MS,
  FREE_CANCELLATION_REMINDER_LEAD_TIME_MS,
} from '@eightcount/domain/reminders';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NewNotification } from '../../jobs/notification.ts';
import { BATCH_SIZE, enqueueInBatches } from './enqueueInBatches.ts';

/** Each reminder is due during the `leadTimeMs` before its deadline, which is `noticeMs` before the booking's `column`. */
const REMINDER_RULES = [
  {
    type: 'free_cancellation_ending',
    role: 'dancer',
    status: 'confirmed',
    column: 'bookings.startUtc',
    noticeMs: FREE_CANCELLATION_NOTICE_MS,
    leadTimeMs: FREE_CANCELLATION_REMINDER_LEAD_TIME_MS,
  },
  {
    type: 'request_expiring',
    role: 'instructor',
    status: 'requested',
    column: 'bookings.expiresAt',
    noticeMs: 0,
    leadTimeMs: EXPIRY_REMINDER_LEAD_TIME_MS,
  },
] as const;

async function claimDueReminders(
  transaction: Transaction,
  { type, role, status, column, noticeMs, leadTimeMs }: (typeof REMINDER_RULES)[number],
  now: Date,
): Promise<NewNotification[]> {
  const rows = await transaction
    .selectFrom('bookings')
    .leftJoin('bookingReminders as reminder', (join) =>
      join
        .onRef('reminder.bookingId', '=', 'bookings.id')
        .on('reminder.type', '=', type)
        .onRef('reminder.referenceUtc', '=', column),
    )
    .select(['bookings.id as bookingId', `bookings.${role}Id as userId`, `${column} as referenceUtc`])
    .where('bookings.status', '=', status)
    // The instructor cannot confirm a request until its payment is renewed.
    .where('bookings.paymentRenewalRequired', '=', false)
    .where(column, '>', addMs(now, noticeMs))
    .where(column, '<=', addMs(now, noticeMs + leadTimeMs))
    .where('reminder.bookingId', 'is', null)
    .limit(BATCH_SIZE)
    .execute();
  if (rows.length === 0) return [];

  await transaction
    .insertInto('bookingReminders')
    .values(rows.map(({ bookingId, referenceUtc }) => ({ bookingId, type, referenceUtc })))
    .execute();
  return rows.map(({ userId, bookingId }) => ({ userId, type, bookingId }));
}

export async function enqueueBookingReminders(dependencies: Dependencies): Promise<void> {
  for (const rule of REMINDER_RULES) {
    await enqueueInBatches(dependencies, (transaction) =>
      claimDueReminders(transaction, rule, dependencies.clock.now()),
    );
  }
}
