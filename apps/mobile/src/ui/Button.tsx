import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { MIN_TARGET_SIZE, RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

/** `inactive` looks disabled but takes a tap. */
export type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'inactive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'textPrimary', background: 'surfaceVariant' },
  outlined: { foreground: 'textPrimary', border: 'borderStrong' },
  text: { foreground: 'textPrimary' },
  destructive: { foreground: 'background', background: 'error' },
  inactive: { foreground: 'textDisabled', background: 'surfaceVariant' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = VARIANT_COLORS[isDisabled ? 'inactive' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      <Row gap={8} justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
        <Text
          variant={isCompact ? 'label' : 'subtitle'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: 26,
    paddingVertical: 6,
    borderRadius: RADII.full,
    justifyContent: 'center',
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
