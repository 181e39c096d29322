import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { TONES, type Tone } from './theme/colors';
import { MIN_TARGET_SIZE, RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Without a tone the button has no fill. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled = false }: IconButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone ?? 'neutral'];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, tone && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={isDisabled ? 'borderStrong' : foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
