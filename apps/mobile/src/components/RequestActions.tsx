import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactNode } from 'react';
import { useBookingActions } from '../data/bookingActions';
import { useConfirmBooking } from '../data/bookings';
import { useIsOnline } from '../data/connectivity';
import { usePorts } from '../ports/Ports';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Column, EqualColumns } from '../ui/Stack';
import { useSubmit } from '../ui/useSubmit';
import { DeclineSheet } from './DeclineSheet';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

interface RequestActionsProps {
  booking: Booking;
  isCompact?: boolean;
  onConfirmed?: (booking: Booking) => void;
}

/** The instructor's Decline and Confirm buttons. */
export function RequestActions({ booking, isCompact, onConfirmed }: RequestActionsProps): ReactNode {
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const actions = useBookingActions(booking);
  const confirmBooking = useConfirmBooking();
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);
  const { submit, isPending, error } = useSubmit(async () => {
    const confirmedBooking = await confirmBooking.mutateAsync(booking.id);
    haptics.trigger('notificationSuccess');
    onConfirmed?.(confirmedBooking);
  });

  return (
    <Column gap={8}>
      <OfflineNotice action="answer this request" />
      <ErrorNotice error={error} />
      {actions.confirm === 'payment_renewal_required' && (
        <IconLine icon={CreditCard}>
          You can confirm once {getFirstName(booking.dancer.displayName)} renews the payment.
        </IconLine>
      )}
      {actions.confirm === 'request_expired' && (
        <IconLine icon={TimerOff}>The time to answer has run out.</IconLine>
      )}
      <EqualColumns>
        <Button
          label="Decline"
          variant="tonal"
          isCompact={isCompact}
          isDisabled={!isOnline || actions.decline !== 'enabled'}
          onPress={() => setIsDeclineSheetOpen(true)}
        />
        <Button
          label="Confirm"
          isCompact={isCompact}
          isDisabled={!isOnline || actions.confirm !== 'enabled'}
          isLoading={isPending}
          onPress={submit}
        />
      </EqualColumns>
      {isDeclineSheetOpen && <DeclineSheet booking={booking} onClose={() => setIsDeclineSheetOpen(false)} />}
    </Column>
  );
}
