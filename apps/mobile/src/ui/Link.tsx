import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

interface LinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'label' | 'bodyStrong';
}

/** An underlined action. */
export function Link({ label, onPress, color, variant = 'label' }: LinkProps): ReactNode {
  return (
    <Touchable hitSlop={12} onPress={onPress}>
      <Text variant={variant} color={color} style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A link inside a sentence. */
export function InlineLink({ label, onPress, variant = 'label' }: LinkProps): ReactNode {
  return (
    <Text role="link" variant={variant} onPress={onPress} style={styles.underlined}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
