import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsClassSaved, useSetClassSaved } from '../data/savedClasses';
import { getErrorMessage } from '../format/errorMessages';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { LIGHT_COLORS } from '../ui/theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../ui/theme/metrics';
import { MOTION } from '../ui/theme/motion';
import { useColors } from '../ui/theme/useColors';
import { Touchable } from '../ui/Touchable';

interface SaveClassButtonProps {
  classId: string;
  /** The diameter of the white circle behind a heart that lies on a cover. */
  overlaySize?: number;
}

/** The heart that adds a class to the saved classes, or removes it. */
export function SaveClassButton({ classId, overlaySize }: SaveClassButtonProps): ReactNode {
  const themeColors = useColors();
  // The circle is white in both themes.
  const colors = overlaySize ? LIGHT_COLORS : themeColors;
  const isStored = useIsClassSaved(classId);
  const mutation = useSetClassSaved(classId);
  const isSaved = mutation.isPending ? mutation.variables : isStored;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleSaved(): void {
    scale.set(withSequence(withTiming(1.2, MOTION.fast), withTiming(1, MOTION.fast)));
    mutation.mutate(!isSaved);
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label="Save class"
        aria-checked={isSaved}
        haptic="impactLight"
        onPress={toggleSaved}
        style={[styles.circle, styles.target]}
      >
        <Animated.View
          aria-hidden
          style={[
            styles.circle,
            overlaySize !== undefined && {
              width: overlaySize,
              height: overlaySize,
              backgroundColor: colors.imageOverlay,
            },
            scaleStyle,
          ]}
        >
          <Heart
            size={Math.ceil((overlaySize ?? MIN_TARGET_SIZE) * 0.5)}
            color={isSaved ? colors.primary : colors.textPrimary}
            fill={isSaved ? colors.primary : 'none'}
          />
        </Animated.View>
      </Touchable>
      {mutation.isError && (
        <BottomSheet
          title={mutation.variables ? 'Class not saved' : 'Class not removed'}
          onClose={mutation.reset}
          footer={<Button label="Try again" onPress={() => mutation.mutate(mutation.variables)} />}
        >
          <Text color="textSecondary">{getErrorMessage(mutation.error)}</Text>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
