import type { Booking } from '@eightcount/contracts/bookings';
import type { Dependencies } from '../../dependencies.ts';
import {
  attachAuthorization,
  authorizePayment,
  insertUnattachedAuthorization,
  voidUnattachedAuthorization,
  type Authorization,
} from '../payments/authorizations.ts';
import { assertActionAllowed, getBookingAsParticipant, type BookingInput } from './access.ts';
import { changeSettledBooking } from './changeSettledBooking.ts';
import { publishAndGetBooking } from './getBooking.ts';
import { updateBooking } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';

/** Attaches `authorization` to its booking, and returns the one that it replaces. */
function replaceAuthorization(
  dependencies: Dependencies,
  authorization: Authorization,
): Promise<Authorization> {
  const { bookingId, paymentId } = authorization;
  return changeSettledBooking(dependencies, bookingId, async (transaction, booking) => {
    const now = dependencies.clock.now();
    assertActionAllowed(booking, 'renewPayment', 'dancer', now);

    const previousAuthorization = { bookingId, paymentId: booking.paymentAuthId };
    await attachAuthorization(transaction, authorization);
    await insertUnattachedAuthorization(transaction, previousAuthorization, now);
    await updateBooking(transaction, bookingId, { paymentAuthId: paymentId, paymentRenewalRequired: false });
    await recordBookingEvent(dependencies, transaction, booking, {
      type: 'renewPayment',
      actorRole: 'dancer',
    });
    return previousAuthorization;
  });
}

export async function renewPayment(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  const { booking, role } = await getBookingAsParticipant(dependencies.database, input);
  assertActionAllowed(booking, 'renewPayment', role, dependencies.clock.now());

  let unattachedAuthorization = await authorizePayment(dependencies, booking.id, {
    payerId: booking.dancerId,
    payeeId: booking.instructorId,
    amountMinor: booking.priceMinor,
    feeMinor: booking.feeMinor,
    currency: booking.currency,
  });
  try {
    unattachedAuthorization = await replaceAuthorization(dependencies, unattachedAuthorization);
  } finally {
    await voidUnattachedAuthorization(dependencies, unattachedAuthorization);
  }
  return publishAndGetBooking(dependencies, input);
}
