import type { Booking } from '@eightcount/contracts/bookings';
import { useIsFocused } from '@react-navigation/native';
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
  const isScreenFocused = useIsFocused();
  const handleRoomOpen = useEffectEvent(onRoomOpen);
  useEffect(() => {
    if (!isEarly && isScreenFocused) handleRoomOpen();
  }, [isEarly, isScreenFocused]);

  return (
    <BottomSheet title="The room opens in" onClose={onClose}>
      <JoinCountdown booking={booking} />
    </BottomSheet>
  );
}
