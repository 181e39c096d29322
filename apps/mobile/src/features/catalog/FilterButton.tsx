import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';

export function FilterButton({
  filterCount,
  onPress,
}: {
  filterCount: number;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const hasFilters = filterCount > 0;
  return (
    <Touchable
      aria-label={hasFilters ? `Filters, ${filterCount} applied` : 'Filters'}
      onPress={onPress}
      style={[styles.button, { borderColor: hasFilters ? colors.textPrimary : colors.border }]}
    >
      <Icon icon={SlidersHorizontal} size={20} />
      <View style={styles.badge}>
        <CountBadge count={filterCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 50,
    height: 50,
    borderWidth: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -4, right: -4 },
});
