import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

type BubbleVariant = 'incoming' | 'deleted' | 'outgoing' | 'queued' | 'refused';

const VARIANT_COLORS: Record<BubbleVariant, { text: ColorName; fill: ColorName; border?: ColorName }> = {
  incoming: { text: 'textPrimary', fill: 'surfaceVariant' },
  deleted: { text: 'textSecondary', fill: 'background', border: 'border' },
  outgoing: { text: 'onInverseSurface', fill: 'inverseSurface' },
  queued: { text: 'textSecondary', fill: 'background', border: 'borderStrong' },
  refused: { text: 'textPrimary', fill: 'background', border: 'error' },
};

export function MessageBubble({ variant, text }: { variant: BubbleVariant; text: string }): ReactNode {
  const colors = useColors();
  const { text: textColor, fill, border } = VARIANT_COLORS[variant];
  const isOwn = variant !== 'incoming' && variant !== 'deleted';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        border && styles.dashed,
        { backgroundColor: colors[fill], borderColor: colors[border ?? fill] },
      ]}
    >
      <Text color={textColor} selectable={isOwn}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: 280,
    paddingVertical: 8,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.large,
  },
  own: { borderBottomRightRadius: RADII.small },
  other: { borderBottomLeftRadius: RADII.small },
  dashed: { borderStyle: 'dashed' },
});
