import type { Booking } from '@eightcount/contracts/bookings';
import { SECOND_MS } from '@eightcount/domain/durations';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { hasRemotePicture } from '../../call/call';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { LandscapeBeatIndicator } from './BeatIndicator';
import type { CallLayoutProps } from './Call';
import { ControlGrid } from './CallControl';
import { CallStatusView } from './CallStatusView';
import { CallWarnings } from './CallWarnings';
import { RemoteVideo } from './RemoteVideo';
import { SelfView } from './SelfView';
import { useTimeLeft } from './useTimeLeft';
import { useIsCompact } from './windowLayout';

const CONTROLS_TIMEOUT_MS = 5 * SECOND_MS;
const EDGE_MARGIN = 16;

// This layout is read from three metres away and is already as large as the screen allows, so its text does not scale.
function TimeLeft({ booking }: { booking: Booking }): ReactNode {
  const { minuteCount, suffix, color } = useTimeLeft(booking);
  return (
    <Row accessible role="timer" gap={6} justify="center" style={styles.timeLeft}>
      <Text variant="callStatus" color={color} allowFontScaling={false} isTabular>
        {minuteCount}
      </Text>
      <Text variant="subtitle" color={color} allowFontScaling={false} style={styles.unit}>
        {`min\n${suffix}`}
      </Text>
    </Row>
  );
}

function MutedBadge(): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row gap={12} style={[styles.mutedBadge, { backgroundColor: useColors().imageOverlay }]}>
      <Icon icon={MicOff} size={isCompact ? 34 : 44} color="onImageOverlay" />
      <Text variant={isCompact ? 'callLabel' : 'callStatus'} color="onImageOverlay" allowFontScaling={false}>
        Muted
      </Text>
    </Row>
  );
}

/** Returns whether the screen has gone untouched for a while, and the function that reports a touch. */
function useIdleState(): { isIdle: boolean; reportTouch: () => void } {
  const [isIdle, setIsIdle] = useState(false);
  const restartTimer = useDebouncedCallback(() => setIsIdle(true), CONTROLS_TIMEOUT_MS);
  useEffect(() => {
    restartTimer();
    return restartTimer.cancel;
  }, [restartTimer]);

  function reportTouch(): void {
    setIsIdle(false);
    restartTimer();
  }
  return { isIdle, reportTouch };
}

export function LandscapeCall(props: CallLayoutProps): ReactNode {
  const { booking, media, call, metronome, peerName, controls, isMirrored, onCountPress } = props;
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  const isCompact = useIsCompact();
  const isMicrophoneOn = useStore(media.store, (state) => state.isMicrophoneOn);
  const { isIdle, reportTouch } = useIdleState();
  const areControlsHidden = isIdle && hasRemotePicture(call);
  const paddingRight = Math.max(insets.right, EDGE_MARGIN);

  return (
    <Row
      flex={1}
      gap={12}
      align="stretch"
      style={{ backgroundColor, paddingLeft: Math.max(insets.left, EDGE_MARGIN) }}
    >
      <RemoteVideo call={call} isMirrored={isMirrored} />
      {areControlsHidden && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={reportTouch}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Column gap={8} style={styles.overlay}>
        <View style={[styles.countPanel, { backgroundColor }]}>
          <LandscapeBeatIndicator metronome={metronome} isCompact={isCompact} onPress={onCountPress} />
          <Divider />
          <TimeLeft booking={booking} />
        </View>
        {!areControlsHidden && (
          <SelfView media={media} width={isCompact ? 122 : 148} height={isCompact ? 70 : 86} />
        )}
      </Column>
      <Column flex={1} style={styles.overlay}>
        <CallWarnings call={call} peerName={peerName} />
        <CallStatusView booking={booking} call={call} />
      </Column>
      {areControlsHidden ? (
        <Column
          align="flex-end"
          justify="space-between"
          style={[styles.overlay, styles.passive, { paddingRight }]}
        >
          <SelfView media={media} width={isCompact ? 148 : 188} height={isCompact ? 86 : 120} />
          {!isMicrophoneOn && <MutedBadge />}
        </Column>
      ) : (
        <View onTouchStart={reportTouch} style={[styles.controlPanel, { backgroundColor, paddingRight }]}>
          <View style={{ width: isCompact ? 148 : 192 }}>
            <ControlGrid controls={controls} size={isCompact ? 'medium' : 'large'} columnCount={2} />
          </View>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingVertical: EDGE_MARGIN, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  countPanel: { width: 148, borderRadius: RADII.large },
  timeLeft: { paddingVertical: 10 },
  unit: { lineHeight: 18 },
  mutedBadge: { height: 72, paddingHorizontal: 24, borderRadius: RADII.full },
  controlPanel: {
    paddingLeft: EDGE_MARGIN,
    justifyContent: 'center',
    borderTopLeftRadius: RADII.extraLarge,
    borderBottomLeftRadius: RADII.extraLarge,
  },
});
