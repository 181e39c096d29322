import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { RADII } from './theme/metrics';
import { MAX_FONT_SCALE } from './theme/typography';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Shares the width of a row with its siblings. */
  isStretched?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'radio', isSelected, isStretched, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  // Paper's own press handling cannot report a checked state.
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={3}
      onPress={onPress}
      style={isStretched && styles.stretched}
    >
      <View aria-hidden style={styles.content}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.chip,
            isSelected
              ? { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface }
              : { borderColor: colors.border },
          ]}
          textStyle={[
            styles.label,
            isStretched && styles.stretchedLabel,
            { color: isSelected ? colors.onInverseSurface : colors.textPrimary },
          ]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  chip: { borderRadius: RADII.full, backgroundColor: 'transparent' },
  label: { flexGrow: 1, textAlign: 'center', marginVertical: 8, marginLeft: 15, marginRight: 15 },
  stretched: { flexGrow: 1 },
  stretchedLabel: { marginLeft: 6, marginRight: 6 },
});
