import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Metronome } from '../../call/metronome';
import { appendTap, estimateTempo, MAX_BPM, MIN_BPM } from '../../call/tempo';
import { usePorts } from '../../ports/Ports';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { BeatNumbers } from './BeatIndicator';
import { useBeatIndex } from './useBeatIndex';
import { useIsLandscape } from './windowLayout';

interface TempoSheetProps {
  metronome: Metronome;
  peerName: string;
  onClose: () => void;
}

function TapArea({ metronome, peerName }: Omit<TempoSheetProps, 'onClose'>): ReactNode {
  const { haptics } = usePorts();
  const colors = useColors();
  const minHeight = useIsLandscape() ? 120 : 190;
  const isFromPeer = useStore(metronome.store, (state) => state.isFromPeer);
  const tapTimesMs = useRef<number[]>([]);
  const touchedAtMs = useRef<number>(undefined);

  // The beat is the moment the finger lands, not the moment it lifts. A screen reader sends only the press.
  function handlePress(): void {
    tapTimesMs.current = appendTap(tapTimesMs.current, touchedAtMs.current ?? metronome.getNowMs());
    touchedAtMs.current = undefined;
    const tempo = estimateTempo(tapTimesMs.current);
    if (tempo) metronome.start(tempo);
  }

  function handlePressIn(): void {
    touchedAtMs.current = metronome.getNowMs();
    haptics.trigger('impactLight');
  }

  return (
    <Pressable
      role="button"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.tapArea,
        { minHeight, backgroundColor: colors.primaryContainer },
        { borderColor: pressed ? colors.primary : colors.primaryContainer },
      ]}
    >
      <Text variant="headline" color="onPrimaryContainer" align="center">
        Tap the beat
      </Text>
      <Text variant="bodySmall" color="onPrimaryContainer" align="center">
        {isFromPeer
          ? `The count follows ${peerName}’s music. Tap to follow yours.`
          : `Follow the music in your room, starting on 1. ${peerName} sees the count too.`}
      </Text>
    </Pressable>
  );
}

export function TempoSheet({ metronome, peerName, onClose }: TempoSheetProps): ReactNode {
  const bpm = useStore(metronome.store, (state) => state.tempo?.bpm);
  const beatIndex = useBeatIndex(metronome);
  const isLandscape = useIsLandscape();
  const isStopped = bpm === undefined;

  function stopCount(): void {
    metronome.stop();
    onClose();
  }

  return (
    <BottomSheet title="Count together" onClose={onClose}>
      {!isLandscape && <BeatNumbers beatIndex={beatIndex} />}
      <TapArea metronome={metronome} peerName={peerName} />
      <Row gap={8} justify="space-between" isWrapping>
        <Row gap={4}>
          <IconButton
            icon={Minus}
            label="Slower"
            tone="neutral"
            isDisabled={isStopped || bpm === MIN_BPM}
            onPress={() => metronome.adjustBpm(-1)}
          />
          <Text
            variant="callLabel"
            color={isStopped ? 'textDisabled' : 'textPrimary'}
            align="center"
            isTabular
            style={styles.bpm}
          >
            {bpm ?? '–'} BPM
          </Text>
          <IconButton
            icon={Plus}
            label="Faster"
            tone="neutral"
            isDisabled={isStopped || bpm === MAX_BPM}
            onPress={() => metronome.adjustBpm(1)}
          />
        </Row>
        <Button label="Stop" variant="outlined" isCompact isDisabled={isStopped} onPress={stopCount} />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tapArea: { gap: 6, padding: 20, borderWidth: 2, borderRadius: RADII.large, justifyContent: 'center' },
  bpm: { minWidth: 100 },
});
