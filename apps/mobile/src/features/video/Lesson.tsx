import type { Booking } from '@eightcount/contracts/bookings';
import { getCallEndsAt } from '@eightcount/domain/attendance';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { CallEndReason } from '../../call/call';
import { useNow } from '../../data/clock';
import { useBookingActions } from '../../data/bookingActions';
import { Call } from './Call';
import { CallFailed, CallReplaced, LessonCancelled, LessonCountdown, LessonEnded } from './LessonStatusPages';
import { Lobby } from './Lobby';
import { PermissionDenied } from './PermissionDenied';
import { useDeviceControls } from './useDeviceControls';
import { useLessonMedia } from './useLessonMedia';

type Step = 'lobby' | 'call' | CallEndReason;

/** Returns the step that the user has reached, unless the booking or the time rules it out. */
function useAllowedStep(booking: Booking, step: Step): Step | 'countdown' {
  const joinState = useBookingActions(booking).join;
  const isRoomOpen = useNow() < getCallEndsAt(new Date(booking.endUtc));
  if (booking.status !== 'confirmed' && booking.status !== 'completed') return 'cancelled';
  if (step === 'call' && isRoomOpen) return 'call';
  if (joinState === 'join_window_not_open') return 'countdown';
  return joinState === 'enabled' ? step : 'ended';
}

export function Lesson({
  booking,
  refetchBooking,
}: {
  booking: Booking;
  refetchBooking: () => void;
}): ReactNode {
  const [requestedStep, setRequestedStep] = useState<Step>('lobby');
  const step = useAllowedStep(booking, requestedStep);
  const media = useLessonMedia(booking.id, step === 'lobby' || step === 'call', () =>
    setRequestedStep('failed'),
  );
  const { streams, deniedPermissions } = useStore(media.store);
  const { controls, isMirrored } = useDeviceControls(media);
  const [hasJoined, setHasJoined] = useState(false);

  function joinCall(): void {
    setHasJoined(true);
    setRequestedStep('call');
  }

  function handleCallEnd(reason: CallEndReason): void {
    setRequestedStep(reason);
    // The server may have refused the call because the booking has changed.
    refetchBooking();
  }

  if (step === 'countdown') return <LessonCountdown booking={booking} />;
  if (step === 'cancelled') return <LessonCancelled booking={booking} />;
  if (step === 'ended') return <LessonEnded booking={booking} />;
  if (step === 'replaced') return <CallReplaced booking={booking} onRejoin={joinCall} />;
  if (step === 'failed') {
    return <CallFailed booking={booking} onRetry={() => setRequestedStep(hasJoined ? 'call' : 'lobby')} />;
  }
  if (deniedPermissions) return <PermissionDenied booking={booking} permissions={deniedPermissions} />;
  if (step === 'call' && streams) {
    return (
      <Call
        booking={booking}
        media={media}
        controls={controls}
        isMirrored={isMirrored}
        onEnd={handleCallEnd}
      />
    );
  }
  return (
    <Lobby
      booking={booking}
      media={media}
      controls={controls}
      isJoining={step === 'call'}
      onJoin={joinCall}
    />
  );
}
