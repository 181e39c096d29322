import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../call/localMedia';
import { usePorts } from '../../ports/Ports';
import type { VideoViewProps } from '../../ports/VideoCall';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

/** The user's own picture, which fills its parent. The front camera is shown as in a mirror. */
export function CameraPicture({ media, fit }: { media: LocalMedia; fit: VideoViewProps['fit'] }): ReactNode {
  const { VideoView } = usePorts().videoCall;
  const { streams, isCameraOn, isFrontCamera } = useStore(media.store);
  return (
    <Column
      accessible
      role="img"
      aria-label={isCameraOn ? 'Your picture' : 'Your camera is off'}
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().surfaceVariant }]}
    >
      {streams && isCameraOn && (
        <VideoView stream={streams.camera} isMirrored={isFrontCamera} fit={fit} isOverlay />
      )}
      {!isCameraOn && <Icon icon={VideoOff} size={32} color="textSecondary" />}
    </Column>
  );
}

export function SelfView({
  media,
  ...size
}: {
  media: LocalMedia;
  width: number;
  height: number;
}): ReactNode {
  return (
    <View style={[styles.frame, size, { borderColor: useColors().imageOverlay }]}>
      <CameraPicture media={media} fit="cover" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderRadius: RADII.medium, overflow: 'hidden', pointerEvents: 'none' },
});
