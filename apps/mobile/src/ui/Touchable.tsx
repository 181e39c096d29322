import { createContext, use, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { HapticEffect } from '../ports/Haptics';
import { usePorts } from '../ports/Ports';
import { MOTION } from './theme/motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** True inside a row that is swiped. With a mouse, the end of the drag also arrives as a press. */
export const IsSwipedContext = createContext(false);

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: press feedback and an optional haptic effect. */
export function Touchable({ role = 'button', haptic, onPress, style, ...props }: TouchableProps): ReactNode {
  const { haptics } = usePorts();
  const isSwiped = use(IsSwipedContext);
  const pressProgress = useSharedValue(0);
  const scaleChange = useReducedMotion() ? 0 : 0.02;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - scaleChange * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (isSwiped) return;
    if (haptic) haptics.trigger(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, MOTION.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, MOTION.fast))}
      style={[style, pressStyle]}
    />
  );
}
