import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { SecondaryText } from './Text';

/** One line of supporting text after an icon. */
export function IconLine({
  icon,
  isCentered = false,
  children,
}: {
  icon: LucideIcon;
  isCentered?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap={8} justify={isCentered ? 'center' : 'flex-start'}>
      <Icon icon={icon} size={isCentered ? 14 : 18} color="textSecondary" />
      <SecondaryText style={styles.text}>{children}</SecondaryText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
