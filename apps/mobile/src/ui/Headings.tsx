import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SCREEN_PADDING } from './theme/metrics';

interface HeadingProps {
  title: string;
  children?: ReactNode;
}

/** The header of a tab screen. `children` sit at its right. */
export function LargeHeader({ title, children }: HeadingProps): ReactNode {
  return (
    <Row gap={8} style={styles.largeHeader}>
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.fill}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The heading of a form. `children` are the sentence below it. */
export function PageHeading({ title, children }: HeadingProps): ReactNode {
  return (
    <Column gap={8} style={styles.pageHeading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {children && <Text color="textSecondary">{children}</Text>}
    </Column>
  );
}

/** `children` sit at the right of the title. */
export function SectionHeading({ title, children }: HeadingProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={styles.sectionHeading}>
      <Text role="heading" variant="title" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  largeHeader: { minHeight: 52, paddingHorizontal: SCREEN_PADDING },
  pageHeading: { marginBottom: 8 },
  sectionHeading: { columnGap: 12 },
  sectionTitle: { flexShrink: 1 },
  fill: { flex: 1 },
});
