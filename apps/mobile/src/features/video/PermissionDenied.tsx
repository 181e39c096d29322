import type { Booking } from '@eightcount/contracts/bookings';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useParticipants } from '../../data/participants';
import { usePorts } from '../../ports/Ports';
import type { MediaPermissions } from '../../ports/VideoCall';
import { Tag } from '../../ui/Tag';
import { Strong } from '../../ui/Text';
import { StatusPage } from './StatusPage';
import { StepList } from './StepList';

interface PermissionDeniedProps {
  booking: Booking;
  permissions: MediaPermissions;
}

function createPermissionStep(name: string, isGranted: boolean): { text: ReactNode; tag: ReactNode } {
  return {
    text: (
      <>
        Turn on <Strong>{name}</Strong>
      </>
    ),
    tag: isGranted ? <Tag label="On" tone="success" /> : <Tag label="Off now" tone="error" />,
  };
}

export function PermissionDenied({ booking, permissions }: PermissionDeniedProps): ReactNode {
  const { videoCall } = usePorts();
  const { otherFirstName } = useParticipants(booking);
  const { isCameraGranted, isMicrophoneGranted } = permissions;
  const verbs = [!isCameraGranted && 'see', !isMicrophoneGranted && 'hear'].filter(Boolean).join(' or ');
  return (
    <StatusPage
      booking={booking}
      icons={[isCameraGranted ? Video : VideoOff, isMicrophoneGranted ? Mic : MicOff]}
      title={`${otherFirstName} can’t ${verbs} you yet`}
      message="Eightcount needs your camera and microphone for the lesson. They’re only on during the camera check and the call."
      action={{ label: 'Open Settings', onPress: () => void videoCall.openSettings() }}
    >
      <StepList
        steps={[
          { text: 'Open Settings' },
          createPermissionStep('Camera', isCameraGranted),
          createPermissionStep('Microphone', isMicrophoneGranted),
          { text: 'Come back and join' },
        ]}
      />
    </StatusPage>
  );
}
