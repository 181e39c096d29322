import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CallState } from '../../call/call';
import { Column } from '../../ui/Stack';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Pill } from './Pill';

export function CallWarnings({ call, peerName }: { call: CallState; peerName: string }): ReactNode {
  const isConnected = call.status === 'connected';
  const mutedLabel = isConnected && !call.isMicrophoneOn ? `${peerName} is muted` : undefined;
  const weakLabel = isConnected && call.isConnectionWeak ? 'Weak connection' : undefined;
  useAnnouncement(mutedLabel);
  useAnnouncement(weakLabel);
  return (
    <Column gap={6} align="flex-start" style={styles.container}>
      {mutedLabel !== undefined && <Pill icon={MicOff} label={mutedLabel} />}
      {weakLabel !== undefined && <Pill icon={TriangleAlert} label={weakLabel} color="warning" />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
