import type { Booking } from '@eightcount/contracts/bookings';
import { getJoinOpensAt } from '@eightcount/domain/bookingDeadlines';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useNow } from '../data/clock';
import { formatCountdown } from '../format/countdowns';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { useJoinLesson } from './useJoinLesson';

/** The Join link of a confirmed booking, with its countdown. */
export function JoinNotice({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  const { joinLesson, countdownSheet } = useJoinLesson(booking);
  const opensAt = getJoinOpensAt(new Date(booking.startUtc));
  return (
    <>
      <Touchable onPress={joinLesson}>
        <Notice
          tone="success"
          icon={Video}
          title="Join video lesson"
          detail={now < opensAt ? `Opens in ${formatCountdown(opensAt, now)}` : 'The room is open'}
        />
      </Touchable>
      {countdownSheet}
    </>
  );
}
