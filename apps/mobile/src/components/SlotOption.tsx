import { formatCity, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../data/locale';
import { SecondaryText, Text } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';
import { Touchable } from '../ui/Touchable';
import { DancerTime } from './DancerTime';

interface SlotOptionProps {
  startUtc: Date;
  timeZone: string;
  dancerTimeZone?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export const SLOT_OPTION_HEIGHT = 64;

export function SlotOption({
  startUtc,
  timeZone,
  dancerTimeZone,
  isSelected,
  onSelect,
}: SlotOptionProps): ReactNode {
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
      <DancerTime
        instant={startUtc}
        teachingTimeZone={timeZone}
        dancerTimeZone={dancerTimeZone}
        color={isSelected ? color : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SLOT_OPTION_HEIGHT,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 8,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.medium,
  },
});
