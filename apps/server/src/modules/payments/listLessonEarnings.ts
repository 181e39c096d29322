import type { LessonEarnings } from '@eightcount/contracts/earnings';
import type { Page } from '@eightcount/contracts/primitives';
import { pageByInstant, parsePagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';

export async function listLessonEarnings(
  { database }: Dependencies,
  { actorId, cursor }: { actorId: string; cursor?: string },
): Promise<Page<LessonEarnings>> {
  const query = database
    .selectFrom('bookings')
    .innerJoin('users as dancer', 'dancer.id', 'bookings.dancerId')
    .select(['bookings.id as bookingId', 'dancer.displayName as dancerName'])
    .select(['classTitle', 'startUtc', 'status', 'currency', 'priceMinor', 'feeMinor'])
    .where('instructorId', '=', actorId)
    .where('paymentStatus', '=', 'captured')
    .$narrowType<{ status: LessonEarnings['status'] }>();
  const position = parsePagePosition(cursor);
  const rows = await pageByInstant(query, ['bookings.startUtc', 'bookings.id'], 'desc', position).execute();

  const lessons = rows.map((row) => ({
    ...row,
    startUtc: row.startUtc.toISOString(),
    earningsMinor: row.priceMinor - row.feeMinor,
  }));
  return createPage(lessons, (lesson) => [lesson.startUtc, lesson.bookingId]);
}
