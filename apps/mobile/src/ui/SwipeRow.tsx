import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { IsSwipedContext, Touchable } from './Touchable';

interface SwipeRowProps {
  action: { icon: LucideIcon; label: string; onPress: () => void };
  children: ReactNode;
}

/** Reveals a destructive action when the row is swiped to the left. */
export function SwipeRow({ action, children }: SwipeRowProps): ReactNode {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);

  function runAction(swipeable: SwipeableMethods): void {
    swipeable.close();
    action.onPress();
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          onPress={() => runAction(swipeable)}
          style={[styles.action, { backgroundColor: colors.errorContainer }]}
        >
          <Icon icon={action.icon} color="error" />
          <Text variant="captionStrong" color="error">
            {action.label}
          </Text>
        </Touchable>
      )}
    >
      <View style={{ backgroundColor: colors.background }}>
        <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 80,
    marginLeft: 12,
    marginVertical: 8,
    paddingHorizontal: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
});
