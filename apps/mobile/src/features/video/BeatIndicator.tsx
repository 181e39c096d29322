import MetronomeIcon from 'lucide-react-native/icons/metronome';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metronome } from '../../call/metronome';
import { BEAT_COUNT } from '../../call/tempo';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { useBeatIndex } from './useBeatIndex';

interface BeatIndicatorProps {
  metronome: Metronome;
  onPress: () => void;
}

const BEAT_INDEXES = Array.from({ length: BEAT_COUNT }, (_value, index) => index);

function getBarColor(index: number, beatIndex: number): ColorName {
  if (index === beatIndex) return 'primary';
  return index < beatIndex ? 'textPrimary' : 'borderStrong';
}

function StoppedLabel(): ReactNode {
  return (
    <Row gap={8} justify="center" style={styles.stoppedLabel}>
      <Icon icon={MetronomeIcon} color="primary" />
      <Text variant="callLabel" allowFontScaling={false}>
        Count
      </Text>
    </Row>
  );
}

/** The numbers 1 to 8, with the current one in a circle. */
export function BeatNumbers({ beatIndex }: { beatIndex: number | null }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden style={[styles.numbers, { backgroundColor: colors.background }]}>
      {BEAT_INDEXES.map((index) =>
        index === beatIndex ? (
          <View key={index} style={[styles.circle, { backgroundColor: colors.primary }]}>
            <Text variant="callLabel" color="onPrimary" allowFontScaling={false} style={styles.currentNumber}>
              {index + 1}
            </Text>
          </View>
        ) : (
          <Text
            key={index}
            variant="callLabel"
            color={index < (beatIndex ?? 0) ? 'textPrimary' : 'textSecondary'}
            align="center"
            allowFontScaling={false}
            style={styles.number}
          >
            {index + 1}
          </Text>
        ),
      )}
    </Row>
  );
}

export function PortraitBeatIndicator({ metronome, onPress }: BeatIndicatorProps): ReactNode {
  const backgroundColor = useColors().background;
  const beatIndex = useBeatIndex(metronome);
  return (
    <Touchable
      aria-label={beatIndex === null ? 'Count' : 'Count 1 2 3 4 5 6 7 8'}
      onPress={onPress}
      style={beatIndex === null && [styles.stopped, { backgroundColor }]}
    >
      {beatIndex === null ? <StoppedLabel /> : <BeatNumbers beatIndex={beatIndex} />}
    </Touchable>
  );
}

export function LandscapeBeatIndicator({
  metronome,
  onPress,
  isCompact,
}: BeatIndicatorProps & { isCompact: boolean }): ReactNode {
  const colors = useColors();
  const beatIndex = useBeatIndex(metronome);
  return (
    <Touchable aria-label={beatIndex === null ? 'Count' : `Count ${beatIndex + 1}`} onPress={onPress}>
      {beatIndex === null ? (
        <StoppedLabel />
      ) : (
        <Column aria-hidden align="center" style={styles.numeral}>
          <Text
            variant="callBeatNumber"
            color="primary"
            allowFontScaling={false}
            style={isCompact && styles.compactNumeral}
          >
            {beatIndex + 1}
          </Text>
          <Row gap={4}>
            {BEAT_INDEXES.map((index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  index === beatIndex && styles.currentBar,
                  index === BEAT_COUNT / 2 && styles.secondGroup,
                  { backgroundColor: colors[getBarColor(index, beatIndex)] },
                ]}
              />
            ))}
          </Row>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stopped: { alignSelf: 'flex-start', borderRadius: RADII.full },
  stoppedLabel: { height: 56, paddingHorizontal: 20 },
  numbers: { height: 64, paddingHorizontal: 8, borderRadius: RADII.full },
  number: { flex: 1 },
  circle: { width: 50, height: 50, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  currentNumber: { fontSize: 32, lineHeight: 38 },
  numeral: { paddingTop: 8, paddingBottom: 16 },
  compactNumeral: { fontSize: 88, lineHeight: 88 },
  bar: { width: 10, height: 18, borderRadius: RADII.small },
  currentBar: { height: 28 },
  secondGroup: { marginLeft: 6 },
});
