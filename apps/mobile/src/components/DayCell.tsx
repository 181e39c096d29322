import type { LocalDate } from '@eightcount/domain/localDates';
import { formatLongDate } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePorts } from '../ports/Ports';
import { Text } from '../ui/Text';
import { TONES } from '../ui/theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../ui/theme/metrics';
import { FONTS } from '../ui/theme/typography';
import { useColors } from '../ui/theme/useColors';

/** A `plain` day can be selected but is not highlighted. */
export type DayState = 'disabled' | 'plain' | 'highlighted' | 'selected';

interface DayCellProps {
  date: LocalDate;
  state: DayState;
  isToday: boolean;
  onSelect: (date: LocalDate) => void;
}

const TONE_BY_STATE = {
  disabled: undefined,
  plain: undefined,
  highlighted: TONES.accent,
  selected: TONES.inverse,
};

export function DayCell({ date, state, isToday, onSelect }: DayCellProps): ReactNode {
  const colors = useColors();
  const { haptics } = usePorts();
  const tone = TONE_BY_STATE[state];
  const plainColor = state === 'disabled' && !isToday ? 'textDisabled' : 'textPrimary';

  function handlePress(): void {
    haptics.trigger('selection');
    onSelect(date);
  }

  return (
    <TouchableRipple
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={state === 'selected'}
      disabled={state === 'disabled'}
      rippleColor="transparent"
      onPress={handlePress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          tone && { backgroundColor: colors[tone.background] },
          isToday && { borderWidth: 1, borderColor: colors.borderStrong },
        ]}
      >
        <Text
          color={tone?.foreground ?? plainColor}
          maxFontSizeMultiplier={1.3}
          style={tone && styles.emphasizedNumber}
        >
          {Number(date.slice(8))}
        </Text>
        {tone && <View style={[styles.dot, { backgroundColor: colors[tone.foreground] }]} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The relative width keeps neighbouring circles apart on a narrow phone.
  circle: {
    width: '90%',
    maxWidth: 40,
    maxHeight: 40,
    aspectRatio: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emphasizedNumber: { fontFamily: FONTS.bold },
  dot: { position: 'absolute', bottom: 5, width: 4, height: 4, borderRadius: RADII.full },
});
