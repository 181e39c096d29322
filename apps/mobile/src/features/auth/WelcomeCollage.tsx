import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Cover } from '../../components/Cover';
import { Column, Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/useIsLargeText';

const TALL_SCREEN_HEIGHT = 700;

/** Drops its last row on a short screen and at large text, so that the buttons below it stay visible. */
export function WelcomeCollage(): ReactNode {
  const isLargeText = useIsLargeText();
  const hasLastRow = useWindowDimensions().height >= TALL_SCREEN_HEIGHT && !isLargeText;
  return (
    <Row gap={8} align="stretch" style={styles.collage}>
      <Column flex={224} gap={8}>
        <Cover styleId="salsa" style={styles.large} />
        {hasLastRow && <Cover styleId="hip-hop" style={styles.medium} />}
      </Column>
      <Column flex={118} gap={8}>
        <Cover styleId="contemporary" style={styles.round} />
        <Cover styleId="ballet" style={styles.round} />
        {hasLastRow && <Cover styleId="breaking" style={styles.small} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: 180, maxHeight: 370 },
  large: { flex: 213 },
  medium: { flex: 149 },
  small: { flex: 1 },
  round: { flex: 1, borderRadius: RADII.full },
});
