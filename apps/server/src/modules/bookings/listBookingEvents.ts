import type { BookingEvent } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from './access.ts';

/** Only rejected proposals are unlimited. Beyond this count, the oldest events are left out. */
const MAX_EVENT_COUNT = 100;

export async function listBookingEvents(
  { database }: Dependencies,
  input: BookingInput,
): Promise<Page<BookingEvent>> {
  const { booking } = await getBookingAsParticipant(database, input);
  const rows = await database
    .selectFrom('bookingEvents')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .orderBy('id', 'desc')
    .limit(MAX_EVENT_COUNT)
    .execute();

  return createSinglePage(
    rows.toReversed().map((row) => ({
      id: String(row.id),
      type: row.type,
      actorRole: row.actorRole,
      occurredAt: row.occurredAt.toISOString(),
      newStartUtc: row.newStartUtc?.toISOString() ?? null,
    })),
  );
}
