import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Column, Row } from './Stack';
import { SecondaryText, Text } from './Text';
import { RADII } from './theme/metrics';
import { MOTION } from './theme/motion';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, isDisabled, onChange }: SwitchProps): ReactNode {
  const colors = useColors();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, MOTION.standard) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      hitSlop={7}
      onPress={() => onChange(!value)}
      style={[
        styles.track,
        { backgroundColor: value && !isDisabled ? colors.inverseSurface : colors.borderStrong },
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onInverseSurface }, slideStyle]} />
    </Touchable>
  );
}

export function SwitchRow({ detail, ...props }: SwitchProps & { detail?: string }): ReactNode {
  return (
    <Row gap={12}>
      <Column flex={1}>
        <Text variant="bodyStrong">{props.label}</Text>
        {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
      </Column>
      <Switch {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.full },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
});
