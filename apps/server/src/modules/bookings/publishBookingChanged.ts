import type { PubSub } from '../../realtime/pubSub.ts';
import { publishUserEvent } from '../../realtime/userEvents.ts';
import type { BookingParticipants } from './access.ts';

/** Makes both parties' open screens refetch the booking. Call after the commit. */
export function publishBookingChanged(
  pubSub: PubSub,
  { id, dancerId, instructorId }: BookingParticipants,
): Promise<void> {
  return publishUserEvent(pubSub, [dancerId, instructorId], { type: 'booking_changed', bookingId: id });
}
