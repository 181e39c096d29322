import type { Booking } from '@eightcount/contracts/bookings';
import { useState, type ReactNode } from 'react';
import { JoinCountdownSheet } from './JoinCountdownSheet';

/** Returns the handler of a Join control, and the countdown sheet that the caller renders for an early tap. */
export function useJoinLesson(booking: Booking): { joinLesson: () => void; countdownSheet: ReactNode } {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return {
    joinLesson: () => setIsSheetOpen(true),
    countdownSheet: isSheetOpen && (
      <JoinCountdownSheet booking={booking} onClose={() => setIsSheetOpen(false)} />
    ),
  };
}
