import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import { getBookingActions } from '@eightcount/domain/bookingActions';
import { useState, type ReactNode } from 'react';
import { useConfirmBooking } from '../data/bookings';
import { useNow } from '../data/clock';
import { useIsOnline } from '../data/connectivity';
import { usePorts } from '../ports/Ports';
import { Button } from '../ui/Button';
import { Column, EqualColumns } from '../ui/Stack';
import { useSubmit } from '../ui/useSubmit';
import { DeclineSheet } from './DeclineSheet';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

/** The instructor's Decline and Confirm buttons. */
export function RequestActions({ booking, isCompact }: { booking: Booking; isCompact?: boolean }): ReactNode {
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const actions = getBookingActions(toBookingState(booking), 'instructor', useNow());
  const confirmBooking = useConfirmBooking();
  const [isDeclining, setIsDeclining] = useState(false);
  const { submit, isPending, error } = useSubmit(async () => {
    await confirmBooking.mutateAsync(booking.id);
    haptics.trigger('notificationSuccess');
  });

  return (
    <Column gap={8}>
      <OfflineNotice action="answer this request" />
      <ErrorNotice error={error} />
      <EqualColumns>
        <Button
          label="Decline"
          variant="tonal"
          isCompact={isCompact}
          isDisabled={!isOnline || actions.decline !== 'enabled'}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Confirm"
          isCompact={isCompact}
          isDisabled={!isOnline || actions.confirm !== 'enabled'}
          isLoading={isPending}
          onPress={submit}
        />
      </EqualColumns>
      {isDeclining && <DeclineSheet booking={booking} onClose={() => setIsDeclining(false)} />}
    </Column>
  );
}
