import type { Booking } from '@eightcount/contracts/bookings';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { useDeclineBooking } from '../data/bookings';
import { ConfirmationSheet } from './ConfirmationSheet';

export function DeclineSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const declineBooking = useDeclineBooking();
  const dancerName = getFirstName(booking.dancer.displayName);
  return (
    <ConfirmationSheet
      title={`Decline ${dancerName}’s request?`}
      message={`We’ll release the ${formatMoney(booking.priceMinor, booking.currency)} hold and let ${dancerName} know. The time opens up again.`}
      confirmLabel="Decline request"
      dismissLabel="Keep request"
      onConfirm={() => declineBooking.mutateAsync(booking.id)}
      onClose={onClose}
    />
  );
}
