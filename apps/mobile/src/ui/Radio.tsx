import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './Stack';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.indicator,
        isSelected
          ? { borderWidth: 7, borderColor: colors.inverseSurface }
          : { borderColor: colors.borderStrong },
      ]}
    />
  );
}

export function RadioRow({
  isSelected,
  onSelect,
  children,
}: {
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={styles.row}
    >
      <Column flex={1}>{children}</Column>
      <RadioIndicator isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, borderWidth: 1, borderRadius: RADII.full },
  row: { minHeight: 52, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
