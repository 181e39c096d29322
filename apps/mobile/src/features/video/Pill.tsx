import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

/** A short message on an opaque fill, for use over video. */
export function Pill({
  icon,
  label,
  color,
}: {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Row gap={8} style={[styles.pill, { backgroundColor: useColors().background }]}>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.large,
  },
  label: { flexShrink: 1 },
});
