import type { Booking } from '@eightcount/contracts/bookings';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactNode } from 'react';
import type { CallEndReason, CallState } from '../../call/call';
import type { LocalMedia } from '../../call/localMedia';
import type { Metronome } from '../../call/metronome';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useBookingActions } from '../../data/bookingActions';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { Control } from './CallControl';
import { LandscapeCall } from './LandscapeCall';
import { PortraitCall } from './PortraitCall';
import { TempoSheet } from './TempoSheet';
import { useCall } from './useCall';
import { useIsLandscape } from './windowLayout';

interface CallProps {
  booking: Booking;
  media: LocalMedia;
  controls: Control[];
  isMirrored: boolean;
  onEnd: (reason: CallEndReason) => void;
}

export interface CallLayoutProps extends Omit<CallProps, 'onEnd'> {
  call: CallState;
  metronome: Metronome;
  peerName: string;
  onCountPress: () => void;
}

export function Call({ booking, media, controls, isMirrored, onEnd }: CallProps): ReactNode {
  const navigation = useStackNavigation();
  const peerName = useParticipants(booking).otherFirstName;
  const canRejoin = useBookingActions(booking).join === 'enabled';
  const { call, metronome } = useCall(booking, media, onEnd);
  const [isTempoSheetOpen, setIsTempoSheetOpen] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const Layout = useIsLandscape() ? LandscapeCall : PortraitCall;
  const leaveControl: Control = {
    icon: PhoneOff,
    label: 'Leave',
    fill: 'callLeave',
    onPress: () => navigation.goBack(),
  };
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  return (
    <>
      <Layout
        booking={booking}
        media={media}
        call={call}
        metronome={metronome}
        peerName={peerName}
        controls={[...controls, leaveControl]}
        isMirrored={isMirrored}
        onCountPress={() => setIsTempoSheetOpen(true)}
      />
      {isTempoSheetOpen && (
        <TempoSheet metronome={metronome} peerName={peerName} onClose={() => setIsTempoSheetOpen(false)} />
      )}
      {leaveAction && (
        <ConfirmationSheet
          title="Leave the lesson?"
          message={
            canRejoin
              ? 'You can join again until the lesson ends.'
              : 'The time is up, so you can’t join again.'
          }
          confirmLabel="Leave lesson"
          dismissLabel="Stay"
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(undefined)}
        />
      )}
    </>
  );
}
