import type { Booking } from '@eightcount/contracts/bookings';
import { useState, type ReactNode } from 'react';
import { useBookingActions } from '../data/bookingActions';
import { openLesson } from '../navigation/openLesson';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { JoinCountdownSheet } from './JoinCountdownSheet';

/** Returns the handler of a Join control, and the countdown sheet that the caller renders for an early tap. */
export function useJoinLesson(booking: Booking): { joinLesson: () => void; countdownSheet: ReactNode } {
  const navigation = useStackNavigation();
  const isEarly = useBookingActions(booking).join === 'join_window_not_open';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function enterRoom(): void {
    setIsSheetOpen(false);
    openLesson(navigation, { bookingId: booking.id });
  }

  return {
    joinLesson: isEarly ? () => setIsSheetOpen(true) : enterRoom,
    countdownSheet: isSheetOpen && (
      <JoinCountdownSheet booking={booking} onRoomOpen={enterRoom} onClose={() => setIsSheetOpen(false)} />
    ),
  };
}
