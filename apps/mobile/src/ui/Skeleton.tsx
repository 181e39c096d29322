import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Column, Row } from './Stack';
import { RADII, SCREEN_PADDING } from './theme/metrics';
import { useColors } from './theme/useColors';

const PULSE_PERIOD_MS = 1200;

/** The pulsing, padded container of a screen's `SkeletonBlock`s. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_PERIOD_MS / 2 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.container, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  borderRadius = RADII.full,
  ...size
}: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>): ReactNode {
  return <View style={{ ...size, borderRadius, backgroundColor: useColors().skeleton }} />;
}

/** A picture beside lines of text. */
export function SkeletonRow({
  imageSize,
  imageRadius,
}: {
  imageSize: number;
  imageRadius?: number;
}): ReactNode {
  return (
    <Row gap={12}>
      <SkeletonBlock width={imageSize} height={imageSize} borderRadius={imageRadius} />
      <Column flex={1} gap={10}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock width="60%" height={12} />
      </Column>
    </Row>
  );
}

export function ListSkeleton(props: { imageSize: number; imageRadius?: number }): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <SkeletonRow key={index} {...props} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 20, paddingTop: 12, paddingHorizontal: SCREEN_PADDING, overflow: 'hidden' },
});
