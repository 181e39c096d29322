import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { Option } from './OptionSheet';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly (Option<Value> & { icon?: LucideIcon })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  // Equal widths would break a long word of large text.
  const flexBasis = useIsLargeText() ? 'auto' : 0;
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onInverseSurface' : 'textPrimary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && { backgroundColor: colors.inverseSurface }]}
          >
            {option.icon && <Icon icon={option.icon} size={17} color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADII.full },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
