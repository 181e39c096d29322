import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { MIN_TARGET_SIZE } from './theme/metrics';

interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title. */
  children?: ReactNode;
  actions?: ReactNode;
  backIcon?: 'arrow' | 'close';
  onBack?: () => void;
}

export function AppBar({
  title,
  subtitle,
  children,
  actions,
  backIcon = 'arrow',
  onBack,
}: AppBarProps): ReactNode {
  const navigation = useNavigation();
  const isClose = backIcon === 'close';
  return (
    <Row gap={4} style={styles.bar}>
      <IconButton
        icon={isClose ? X : ArrowLeft}
        label={isClose ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column flex={1}>
        {title !== undefined && (
          <Text role="heading" variant="subtitle" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, paddingHorizontal: 8 },
  actions: { minWidth: MIN_TARGET_SIZE },
});
