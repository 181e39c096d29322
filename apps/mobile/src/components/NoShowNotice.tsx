import type { Booking } from '@eightcount/contracts/bookings';
import { NO_SHOW_WINDOW_MIN } from '@eightcount/domain/attendance';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useClaimNoShow, useIsNoShowClaimable } from '../data/noShow';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Offers the dancer a refund while the no-show rule allows one. Renders nothing otherwise. */
export function NoShowNotice({ booking }: { booking: Booking }): ReactNode {
  const isClaimable = useIsNoShowClaimable(booking);
  const claimNoShow = useClaimNoShow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isClaimable) return null;

  const name = getFirstName(booking.instructor.displayName);
  const amount = formatMoney(booking.priceMinor, booking.currency);
  return (
    <Column gap={8}>
      <Notice tone="warning" icon={UserX} title={`${name} missed the start`} />
      <Button
        label={`Get ${amount} back`}
        variant="outlined"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title="Get a full refund?"
          message={`${name} wasn’t in the call during the first ${NO_SHOW_WINDOW_MIN} minutes. This cancels the lesson and refunds ${amount}.`}
          confirmLabel={`Refund ${amount}`}
          dismissLabel="Keep lesson"
          onConfirm={() => claimNoShow.mutateAsync(booking.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
