import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Action';
import { Link } from './Link';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

interface QuoteProps {
  label: string;
  text: string;
  numberOfLines?: number;
  action?: Action;
}

/** Text that a user wrote, under a label that says whose it is. */
export function Quote({ label, text, numberOfLines, action }: QuoteProps): ReactNode {
  return (
    <Column gap={2} style={[styles.quote, { backgroundColor: useColors().surfaceVariant }]}>
      <Row gap={12}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {action && <Link {...action} />}
      </Row>
      <Text variant="bodySmall" numberOfLines={numberOfLines} selectable={numberOfLines === undefined}>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { paddingVertical: 12, paddingHorizontal: 14, borderRadius: RADII.medium },
  label: { flex: 1 },
});
