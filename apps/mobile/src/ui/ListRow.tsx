import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { SecondaryText, Text } from './Text';
import { FONTS } from './theme/typography';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** `navigation` shows a chevron. */
  variant?: 'navigation' | 'action' | 'destructive';
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function ListRow({ icon, label, value, variant = 'navigation', onPress }: ListRowProps): ReactNode {
  const color = variant === 'destructive' ? 'error' : 'textPrimary';
  const content = (
    <Row gap={14} style={styles.row}>
      <Icon icon={icon} color={color} />
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      <Row gap={4}>
        {value !== undefined && <SecondaryText>{value}</SecondaryText>}
        {onPress && variant === 'navigation' && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 6 },
  label: { flex: 1, fontFamily: FONTS.medium },
});
