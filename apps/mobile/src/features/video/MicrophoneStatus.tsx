import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../call/localMedia';
import { startMicrophoneCheck } from '../../call/microphoneCheck';
import { usePorts } from '../../ports/Ports';
import { Icon } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Row } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useReportCallError } from './useLessonMedia';

/** Says "Mic works" once the microphone has picked up a sound. */
export function MicrophoneStatus({ bookingId, media }: { bookingId: string; media: LocalMedia }): ReactNode {
  const { videoCall } = usePorts();
  const reportError = useReportCallError(bookingId);
  const { streams, isMicrophoneOn } = useStore(media.store);
  const [hasDetectedSound, setHasDetectedSound] = useState(false);
  const microphone = streams?.microphone;

  useEffect(() => {
    if (!microphone || hasDetectedSound) return undefined;
    return startMicrophoneCheck({
      videoCall,
      microphone,
      reportError,
      onSound: () => setHasDetectedSound(true),
    });
  }, [hasDetectedSound, microphone, reportError, videoCall]);

  if (!isMicrophoneOn) return <IconLine icon={MicOff}>Mic is off</IconLine>;
  return (
    <Row gap={8}>
      <Icon icon={AudioLines} color={hasDetectedSound ? 'success' : 'textSecondary'} />
      <SecondaryText>{hasDetectedSound ? 'Mic works' : 'Say hello'}</SecondaryText>
    </Row>
  );
}
