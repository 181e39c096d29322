import type { Booking } from '@eightcount/contracts/bookings';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useBookingActions } from '../data/bookingActions';
import { BottomSheet } from '../ui/BottomSheet';
import { JoinCountdown } from './JoinCountdown';

interface JoinCountdownSheetProps {
  booking: Booking;
  onRoomOpen: () => void;
  onClose: () => void;
}

export function JoinCountdownSheet({ booking, onRoomOpen, onClose }: JoinCountdownSheetProps): ReactNode {
  const isEarly = useBookingActions(booking).join === 'join_window_not_open';
  const handleRoomOpen = useEffectEvent(onRoomOpen);
  useEffect(() => {
    if (!isEarly) handleRoomOpen();
  }, [isEarly]);

  return (
    <BottomSheet title="The room opens in" onClose={onClose}>
      <JoinCountdown booking={booking} />
    </BottomSheet>
  );
}
