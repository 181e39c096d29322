import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { TONES, type Tone } from '../../ui/theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

interface OptionCellProps {
  role: 'radio' | 'checkbox';
  text: string;
  /** The accessible name, where `text` is abbreviated. */
  label: string;
  /** Large text halves it. */
  columnCount: number;
  /** The tone while the cell is not selected. */
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a wrapping grid of hours, minutes or weekdays. */
export function OptionCell({
  role,
  text,
  label,
  columnCount,
  tone = 'neutral',
  isSelected,
  onPress,
}: OptionCellProps): ReactNode {
  const colors = useColors();
  const widthPercent = Math.floor(100 / (useIsLargeText() ? columnCount / 2 : columnCount));
  const variant = useIsNarrowScreen() ? 'captionStrong' : 'label';
  const { foreground, background } = TONES[isSelected ? 'inverse' : tone];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.cell, { width: `${widthPercent}%` }]}
    >
      <View style={[styles.fill, { backgroundColor: colors[background] }]}>
        <Text variant={variant} color={foreground} numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 2 },
  fill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.medium },
});
