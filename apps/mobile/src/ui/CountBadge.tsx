import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

const MAX_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({
  count,
  size = 20,
  isMuted = false,
}: {
  count: number;
  size?: number;
  isMuted?: boolean;
}): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View
      style={[
        styles.badge,
        {
          minWidth: size,
          minHeight: size,
          backgroundColor: isMuted ? colors.surfaceVariant : colors.primary,
        },
      ]}
    >
      <Text
        variant="captionStrong"
        color={isMuted ? 'textPrimary' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
