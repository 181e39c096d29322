import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasRemotePicture, type CallState } from '../../call/call';
import { usePorts } from '../../ports/Ports';
import { useColors } from '../../ui/theme/useColors';

/** The other party's whole picture. It is covered, not unmounted, while there is none: a video view may also play the sound. */
export function RemoteVideo({ call, isMirrored }: { call: CallState; isMirrored: boolean }): ReactNode {
  const { VideoView } = usePorts().videoCall;
  const backgroundColor = useColors().surface;
  return (
    <View style={StyleSheet.absoluteFill}>
      {call.stream && <VideoView stream={call.stream} isMirrored={isMirrored} />}
      {!hasRemotePicture(call) && <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />}
    </View>
  );
}
