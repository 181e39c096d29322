import type { Booking } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { useParticipants } from '../../data/participants';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { PortraitBeatIndicator } from './BeatIndicator';
import type { CallLayoutProps } from './Call';
import { ControlGrid } from './CallControl';
import { CallStatusView } from './CallStatusView';
import { CallWarnings } from './CallWarnings';
import { RemoteVideo } from './RemoteVideo';
import { SelfView } from './SelfView';
import { useTimeLeft } from './useTimeLeft';
import { useIsCompact } from './windowLayout';

const EDGE_MARGIN = 16;

function LessonBadge({ booking }: { booking: Booking }): ReactNode {
  const { otherParty } = useParticipants(booking);
  const { minuteCount, suffix, color } = useTimeLeft(booking);
  return (
    <Row gap={10} style={[styles.badge, { backgroundColor: useColors().background }]}>
      <Avatar user={otherParty} size={40} />
      <View style={styles.badgeText}>
        <Text variant="caption" numberOfLines={1}>
          {otherParty.displayName}
        </Text>
        <Text role="timer" variant="subtitle" color={color} isTabular>
          {minuteCount} min {suffix}
        </Text>
      </View>
    </Row>
  );
}

export function PortraitCall(props: CallLayoutProps): ReactNode {
  const { booking, media, call, metronome, peerName, controls, isMirrored, onCountPress } = props;
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const colors = useColors();
  const backgroundColor = colors.background;
  return (
    <Column flex={1} style={{ backgroundColor }}>
      <Column
        flex={1}
        gap={8}
        style={[styles.videoArea, { paddingTop: Math.max(insets.top + 6, EDGE_MARGIN) }]}
      >
        <RemoteVideo call={call} isMirrored={isMirrored} />
        <View style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.scrim }]} />
        <Row gap={8} align="flex-start">
          <Column flex={1} gap={6}>
            <LessonBadge booking={booking} />
            <CallWarnings call={call} peerName={peerName} />
          </Column>
          <SelfView media={media} width={isCompact ? 64 : 88} height={isCompact ? 100 : 136} />
        </Row>
        <Column flex={1}>
          <CallStatusView booking={booking} call={call} />
        </Column>
        <PortraitBeatIndicator metronome={metronome} onPress={onCountPress} />
      </Column>
      <View style={[styles.panel, { backgroundColor, paddingBottom: Math.max(insets.bottom, EDGE_MARGIN) }]}>
        <ControlGrid controls={controls} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The picture ends behind the panel's round corners, so that the panel does not hide the feet.
  videoArea: { marginBottom: -RADII.large, paddingBottom: RADII.large + 10, paddingHorizontal: EDGE_MARGIN },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: 6,
    paddingRight: 18,
    borderRadius: RADII.extraLarge,
  },
  badgeText: { flexShrink: 1 },
  panel: {
    paddingTop: EDGE_MARGIN,
    paddingHorizontal: 8,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
  },
});
