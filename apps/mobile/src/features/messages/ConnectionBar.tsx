import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';
import { useAnnouncement } from '../../ui/useAnnouncement';

const LABEL = 'Reconnecting…';

export function ConnectionBar(): ReactNode {
  const colors = useColors();
  useAnnouncement(LABEL);
  return (
    <Row gap={6} justify="center" style={[styles.bar, { backgroundColor: colors.warningContainer }]}>
      <ActivityIndicator aria-hidden color={colors.warning} style={styles.spinner} />
      <Text variant="label" color="warning">
        {LABEL}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 36 }, spinner: { transform: [{ scale: 0.75 }] } });
