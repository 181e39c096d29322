import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from './CountBadge';
import type { Option } from './OptionSheet';
import { Row } from './Stack';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SCREEN_PADDING } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row role="tablist" isWrapping style={[styles.tabs, { borderColor: colors.border }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { borderColor: colors.textPrimary }]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} isMuted />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { columnGap: 28, paddingHorizontal: SCREEN_PADDING, borderBottomWidth: 1 },
  tab: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
