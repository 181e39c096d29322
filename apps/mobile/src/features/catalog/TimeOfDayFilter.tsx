import { formatCity, formatMinuteOfDay } from '@eightcount/domain/timeLabels';
import { TIME_OF_DAY_HOURS, type TimeOfDay } from '@eightcount/domain/timesOfDay';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../data/locale';
import { Icon } from '../../ui/Icon';
import { Column, EqualColumns } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { FilterSection } from './FilterSection';
import { toggleValue } from './filterSelection';

interface TimeOfDayFilterProps {
  timesOfDay: TimeOfDay[] | undefined;
  onChange: (timesOfDay: TimeOfDay[] | undefined) => void;
}

const OPTIONS: Record<TimeOfDay, { label: string; icon: LucideIcon }> = {
  morning: { label: 'Morning', icon: Sunrise },
  afternoon: { label: 'Afternoon', icon: Sun },
  evening: { label: 'Evening', icon: Sunset },
  night: { label: 'Night', icon: Moon },
};

/** `06:00` or `6 AM` */
function formatHour(hour: number, uses24HourClock: boolean): string {
  return formatMinuteOfDay(hour * 60, uses24HourClock).replace(':00 ', ' ');
}

function TimeOfDayOption({
  value,
  timesOfDay = [],
  onChange,
}: TimeOfDayFilterProps & { value: TimeOfDay }): ReactNode {
  const colors = useColors();
  const { uses24HourClock } = useLocale();
  const { startHour, endHour } = TIME_OF_DAY_HOURS[value];
  const isSelected = timesOfDay.includes(value);
  const color = isSelected ? 'onInverseSurface' : 'textPrimary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onChange(toggleValue(timesOfDay, value))}
      style={[
        styles.option,
        isSelected
          ? { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface }
          : { borderColor: colors.border },
      ]}
    >
      <Icon icon={OPTIONS[value].icon} color={color} />
      <Column flex={1} gap={2}>
        <Text variant="label" color={color}>
          {OPTIONS[value].label}
        </Text>
        <Text variant="caption" color={isSelected ? color : 'textSecondary'}>
          {formatHour(startHour, uses24HourClock)}–{formatHour(endHour, uses24HourClock)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function TimeOfDayFilter(props: TimeOfDayFilterProps): ReactNode {
  const { timeZone } = useLocale();
  return (
    <FilterSection
      title="Time of day"
      detail={<SecondaryText>Your time · {formatCity(timeZone)}</SecondaryText>}
    >
      <Column gap={8}>
        <EqualColumns>
          <TimeOfDayOption {...props} value="morning" />
          <TimeOfDayOption {...props} value="afternoon" />
        </EqualColumns>
        <EqualColumns>
          <TimeOfDayOption {...props} value="evening" />
          <TimeOfDayOption {...props} value="night" />
        </EqualColumns>
      </Column>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADII.medium,
  },
});
