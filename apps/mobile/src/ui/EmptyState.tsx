import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { SecondaryText, Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ artwork, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap={16} align="center" style={styles.container}>
      {artwork}
      <Column gap={4}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <SecondaryText align="center">{message}</SecondaryText>
      </Column>
      {action && <Button {...action} isCompact />}
    </Column>
  );
}

export function IconArtwork({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View style={[styles.circle, { backgroundColor: useColors().primaryContainer }]}>
      <Icon icon={icon} size={36} color="onPrimaryContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 28, paddingHorizontal: 16 },
  circle: { width: 88, height: 88, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
