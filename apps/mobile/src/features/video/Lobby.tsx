import type { Booking } from '@eightcount/contracts/bookings';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../call/localMedia';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useNow } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { formatCountdown } from '../../format/countdowns';
import { usePorts } from '../../ports/Ports';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SCREEN_PADDING } from '../../ui/theme/metrics';
import { ControlGrid, type Control } from './CallControl';
import { FramingGuide } from './FramingGuide';
import { LessonPage } from './LessonPage';
import { MicrophoneStatus } from './MicrophoneStatus';
import { RoomPresence } from './RoomPresence';
import { CameraPicture } from './SelfView';
import { useIsCompact, useIsLandscape } from './windowLayout';

interface LobbyProps {
  booking: Booking;
  media: LocalMedia;
  controls: Control[];
  isJoining: boolean;
  onJoin: () => void;
}

function getMusicModeHint(isMusicMode: boolean, canDisableFilters: boolean): string {
  if (!isMusicMode) return 'Playing a song in your room? Turn Music on.';
  return canDisableFilters
    ? 'Music mode keeps songs clearer. Best with earbuds.'
    : 'Music mode sends fuller sound. iPhone still filters for speech.';
}

/** The camera check. The other party neither sees nor hears the user here, and it is not attendance. */
export function Lobby({ booking, media, controls, isJoining, onJoin }: LobbyProps): ReactNode {
  const { videoCall } = usePorts();
  const { isCameraOn, isMusicMode } = useStore(media.store);
  const isOnline = useIsOnline();
  const isLandscape = useIsLandscape();
  // Filling the short preview of a small phone would crop the head and the feet.
  const fit = useIsCompact() && !isLandscape ? 'contain' : 'cover';
  const now = useNow();
  const startUtc = new Date(booking.startUtc);
  const timing = now < startUtc ? `Starts in ${formatCountdown(startUtc, now)}` : 'In progress';

  const preview = (
    <View style={[styles.preview, isLandscape && styles.landscapePreview]}>
      <CameraPicture media={media} fit={fit} />
      {isCameraOn && <FramingGuide />}
    </View>
  );
  const footer = (
    <BottomBar notice={<OfflineNotice action="join the lesson" />}>
      {isOnline && (
        <Row gap={12} style={styles.checks}>
          <RoomPresence booking={booking} />
          <MicrophoneStatus bookingId={booking.id} media={media} />
        </Row>
      )}
      <Button
        label="Join lesson"
        icon={Video}
        isDisabled={!isOnline}
        isLoading={isJoining}
        onPress={onJoin}
      />
    </BottomBar>
  );
  return (
    <LessonPage title="Camera check" subtitle={`${timing} · ${booking.classTitle}`}>
      <Row flex={1} align="stretch">
        {isLandscape && preview}
        <Column flex={1.4}>
          <ScreenBody gap={14} footer={footer}>
            {!isLandscape && preview}
            <ControlGrid controls={controls} />
            <Text variant="caption" color="textSecondary" align="center">
              {getMusicModeHint(isMusicMode, videoCall.unfilteredAudioConstraints !== null)}
            </Text>
          </ScreenBody>
        </Column>
      </Row>
    </LessonPage>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 220, borderRadius: RADII.extraLarge, overflow: 'hidden' },
  landscapePreview: { marginTop: 8, marginLeft: SCREEN_PADDING, marginBottom: SCREEN_PADDING },
  checks: { marginBottom: 4 },
});
