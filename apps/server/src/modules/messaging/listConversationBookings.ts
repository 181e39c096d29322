import type { Booking } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { pageByInstant, parsePagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from '../bookings/bookingResponses.ts';
import { getMembership, type ConversationInput } from './access.ts';
import { selectBookingsBetween } from './queries.ts';

export async function listConversationBookings(
  { database }: Dependencies,
  input: ConversationInput & { cursor?: string },
): Promise<Page<Booking>> {
  const { otherUserId } = await getMembership(database, input);

  const query = pageByInstant(
    selectBookingsBetween(database, [input.actorId, otherUserId]),
    ['bookings.startUtc', 'bookings.id'],
    'desc',
    parsePagePosition(input.cursor),
  );
  return createPage(await loadBookings(query), (booking) => [booking.startUtc, booking.id]);
}
