import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from './theme/motion';
import { useColors } from './theme/useColors';

/** A decorative picture, centre-cropped to the size in `style`, which it occupies before it has loaded. */
export function FadeInImage({
  source,
  style,
}: {
  source: ImageSourcePropType;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().skeleton }, style]}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Image
          source={source}
          resizeMode="cover"
          fadeDuration={0}
          onLoad={() => opacity.set(withTiming(1, { ...MOTION.standard, reduceMotion: ReduceMotion.Never }))}
          style={styles.image}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
