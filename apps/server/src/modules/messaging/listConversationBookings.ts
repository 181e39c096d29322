import type { Booking } from '@eightcount/contracts/bookings';
import { idSchema, instantSchema, type Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from '../bookings/bookingResponses.ts';
import { getMembership, type ConversationInput } from './access.ts';
import { selectBookingsBetween } from './queries.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listConversationBookings(
  { database }: Dependencies,
  input: ConversationInput & { cursor?: string },
): Promise<Page<Booking>> {
  const { otherUserId } = await getMembership(database, input);

  let query = selectBookingsBetween(database, [input.actorId, otherUserId])
    .orderBy('bookings.startUtc', 'desc')
    .orderBy('bookings.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (input.cursor) {
    const [startUtc, id] = parseCursor(input.cursor, sortKeySchema);
    query = query.where((eb) =>
      eb(eb.refTuple('bookings.startUtc', 'bookings.id'), '<', eb.tuple(new Date(startUtc), id)),
    );
  }
  return createPage(await loadBookings(query), (booking) => [booking.startUtc, booking.id]);
}
