import { getCompletesAt } from '@eightcount/domain/bookingDeadlines';
import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { completeBookings } from '../../src/modules/bookings/completeBookings.ts';
import { saveInstructorNote } from '../../src/modules/bookings/saveInstructorNote.ts';
import { listPayoutsDue, recordPayout } from '../../src/modules/payments/payouts.ts';
import { createReview } from '../../src/modules/reviews/createReview.ts';
import { replyToReview } from '../../src/modules/reviews/replyToReview.ts';
import { confirmDemoLesson, toBookingInput, type DemoContext } from './demoLessons.ts';
import pastLessons from './pastLessons.json' with { type: 'json' };

type PastLesson = (typeof pastLessons)[number];

const REQUEST_LEAD_DAY_COUNT = 3;
const PAYOUT_DAYS_AGO = 30;

async function seedPastLesson(context: DemoContext, lesson: PastLesson, now: Date): Promise<void> {
  const { daysAgo, stars, text, reply, instructorNote } = lesson;
  context.clock.freeze(addMs(now, -(daysAgo + REQUEST_LEAD_DAY_COUNT) * DAY_MS));
  const booking = await confirmDemoLesson(context, { ...lesson, minDayCount: 2 });

  context.clock.freeze(getCompletesAt(new Date(booking.endUtc)));
  await completeBookings(context);
  if (instructorNote) {
    await saveInstructorNote(context, { ...toBookingInput(booking, 'instructor'), text: instructorNote });
  }
  if (!stars) return;

  const review = await createReview(context, { ...toBookingInput(booking, 'dancer'), stars, text });
  if (reply) await replyToReview(context, { actorId: review.instructorId, reviewId: review.id, text: reply });
}

async function seedPayouts(context: DemoContext): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    for (const payout of await listPayoutsDue(transaction)) {
      await recordPayout(context, transaction, { ...payout, reference: 'DEMO-TRANSFER-1' });
    }
  });
}

/** Creates five months of completed lessons with their reviews, and pays out all but the last month. */
export async function seedPastLessons(context: DemoContext, now: Date): Promise<void> {
  for (const lesson of pastLessons.filter(({ daysAgo }) => daysAgo > PAYOUT_DAYS_AGO)) {
    await seedPastLesson(context, lesson, now);
  }
  await seedPayouts(context);
  for (const lesson of pastLessons.filter(({ daysAgo }) => daysAgo <= PAYOUT_DAYS_AGO)) {
    await seedPastLesson(context, lesson, now);
  }
}
