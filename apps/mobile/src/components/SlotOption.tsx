import { formatCity, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../data/locale';
import { SecondaryText, Text } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';
import { Touchable } from '../ui/Touchable';
import { ReaderTime } from './ReaderTime';

interface SlotOptionProps {
  startUtc: Date;
  timeZone: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function SlotOption({ startUtc, timeZone, isSelected, onSelect }: SlotOptionProps): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const color = isSelected ? 'onInverseSurface' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface }
          : { borderColor: colors.border },
      ]}
    >
      <Text variant="bodyStrong" color={color}>
        {formatWeekdayTime(startUtc, { ...locale, timeZone })}{' '}
        <SecondaryText color={color}>{formatCity(timeZone)}</SecondaryText>
      </Text>
      <ReaderTime instant={startUtc} teachingTimeZone={timeZone} color={isSelected ? color : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two options share a row unless a line of text is wider than half of it.
  option: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: 64,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 8,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.medium,
  },
});
