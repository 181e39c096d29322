import type { Booking } from '@eightcount/contracts/bookings';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { openRoom } from '../../api/roomClient';
import { INITIAL_CALL_STATE, startCall, type CallEndReason, type CallState } from '../../call/call';
import type { LocalMedia } from '../../call/localMedia';
import { createMetronome, type Metronome } from '../../call/metronome';
import { useApi } from '../../data/api';
import { createClientId } from '../../data/createClientId';
import { useParticipants } from '../../data/participants';
import { usePorts } from '../../ports/Ports';
import { useReportCallError } from './useLessonMedia';

/** React Native provides this monotonic clock, but its types omit it. */
declare const performance: { now: () => number };

/** Stays in the lesson's call while the component is mounted. `media` must have started. */
export function useCall(
  booking: Booking,
  media: LocalMedia,
  onEnd: (reason: CallEndReason) => void,
): { call: CallState; metronome: Metronome } {
  const bookingId = booking.id;
  const api = useApi();
  const { network, videoCall } = usePorts();
  const { role } = useParticipants(booking);
  const reportError = useReportCallError(bookingId);
  const handleEnd = useEffectEvent(onEnd);
  const [metronome] = useState(() => createMetronome(role, () => performance.now()));
  const [call, setCall] = useState(INITIAL_CALL_STATE);

  useEffect(() => {
    const clientId = createClientId();
    return startCall({
      role,
      videoCall,
      media,
      metronome,
      reportError,
      openRoom: (listener) => openRoom({ network, api, bookingId, clientId }, listener),
      onChange: (changes) =>
        setCall((state) => (shallow(state, { ...state, ...changes }) ? state : { ...state, ...changes })),
      onEnd: (reason) => handleEnd(reason),
    });
  }, [api, bookingId, media, metronome, network, reportError, role, videoCall]);

  return { call, metronome };
}
